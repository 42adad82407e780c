.back-link {
	display: inline-flex;
	align-items: center;
	min-height: 44px;
	margin: 0 0 4px -6px;
	font-weight: 500;
	text-decoration: none;
}

.item {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	align-items: start;
	gap: 24px 32px;
}

.summary {
	display: flex;
	flex-direction: column;
	gap: 16px;
}

.hero {
	position: relative;
	display: flex;
	flex-direction: column;
	gap: 4px;
	min-height: 12rem;
	padding: 16px 20px;
	overflow: hidden;
	border-radius: 16px;
	background: var(--tile);
	color: var(--on-tile);
}

.hero .icon {
	position: absolute;
	right: 0;
	bottom: -16px;
	width: 160px;
	height: 160px;
	opacity: 0.14;
}

.hero h1 {
	margin-top: auto;
}

.share {
	padding: 16px;
	border-radius: 16px;
	background: var(--surface);
	font-size: 0.875rem;
}

.share-url {
	margin-top: 8px;
	font-weight: 500;
	user-select: all;
}

.preview-heading {
	display: flex;
	flex-wrap: wrap;
	align-items: baseline;
	justify-content: space-between;
	column-gap: 16px;
	margin-bottom: 12px;
}

.tab + .tab {
	margin-top: 24px;
}

.tab h3 {
	width: fit-content;
	max-width: 100%;
	padding: 10px 16px;
	border-radius: 12px 12px 0 0;
	background: var(--tile);
	color: var(--on-tile);
	font-size: 1rem;
}

.words {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
	list-style: none;
}

.tab .words {
	padding: 12px;
	border-top: 4px solid var(--tile);
	border-radius: 0 0 16px 16px;
	background: var(--surface);
}

.words li {
	max-width: 100%;
	padding: 9px 14px;
	border: 1px solid transparent;
	border-radius: 12px;
	background: color-mix(in srgb, var(--tile) 50%, white);
	color: var(--on-tile);
}

.outline {
	flex-direction: column;
	white-space: pre-line;
}

.map {
	display: block;
	width: 100%;
	max-height: 40rem;
	margin-bottom: 24px;
	border-radius: 16px;
	background: var(--surface);
}

.map path {
	fill: none;
	stroke: var(--text-secondary);
	stroke-width: 2.5;
}

/* Sizes inside the map are canvas points, which scale with the picture. */
.cell {
	display: grid;
	place-items: center;
	height: 100%;
	padding: 4px 12px;
	border-radius: 16px;
	background: var(--tile);
	color: var(--on-tile);
	font-size: 15px;
	font-weight: 500;
	line-height: 1.25;
	text-align: center;
	white-space: pre-line;
}

@media (min-width: 800px) {
	.item {
		grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
	}
}

@media (min-width: 800px) and (min-height: 640px) {
	.summary {
		position: sticky;
		top: 16px;
	}
}
