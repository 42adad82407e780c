.filters {
	position: relative;
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 12px;
	margin: 16px 0 24px;
}

.search {
	display: flex;
	gap: 8px;
}

.search input {
	flex: 1;
	min-width: 0;
	padding: 0 16px;
	border: 1px solid var(--text-secondary);
	border-radius: 16px;
	background: var(--surface);
	appearance: none;
}

.search input::placeholder {
	color: var(--text-secondary);
}

.search .button {
	width: 54px;
	padding: 0;
}

.skip-link {
	position: absolute;
	right: 0;
	bottom: 0;
}

.skip-link:not(:focus) {
	clip-path: inset(50%);
}

.segments {
	display: flex;
	flex-wrap: wrap;
	padding: 4px;
	border-radius: 16px;
	background: var(--surface-raised);
}

/* The row scrolls to the screen's edges. Its padding leaves room for focus outlines. */
.chips {
	display: flex;
	grid-column: 1 / -1;
	gap: 8px;
	margin: -6px -16px;
	padding: 6px 16px;
	overflow-x: auto;
	scroll-padding: 48px;
	scrollbar-width: thin;
}

.segments a,
.chips a {
	display: flex;
	align-items: center;
	justify-content: center;
	min-height: 44px;
	padding: 0 14px;
	color: var(--text);
	font-size: 0.875rem;
	font-weight: 500;
	text-decoration: none;
	white-space: nowrap;
}

.segments a {
	flex: auto;
	border-radius: 12px;
}

.chips a {
	border-radius: 22px;
	background: var(--surface);
}

.segments [aria-current="true"] {
	background: var(--accent);
	color: var(--on-tile);
	font-weight: 700;
}

.chips [aria-current="true"] {
	background: var(--text);
	color: var(--background);
	font-weight: 700;
}

.tiles {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(min(9.75rem, 100%), 1fr));
	gap: 8px;
	margin-top: 12px;
	list-style: none;
}

.tile {
	display: grid;
	grid-template: "icon type" 1fr "title title" "details details" / auto minmax(0, 1fr);
	gap: 4px;
	height: 100%;
	min-height: 9.5rem;
	padding: 14px 12px;
	border: 1px solid transparent;
	border-radius: 16px;
	background: var(--tile);
	color: var(--on-tile);
	text-decoration: none;
}

.tile .icon {
	width: 2rem;
	height: 2rem;
	margin-bottom: 16px;
}

.tile h3 {
	grid-area: title;
	font-size: 1.0625rem;
}

.tile:hover h3 {
	text-decoration: underline;
}

.tile-type {
	grid-area: type;
	place-self: start end;
	padding-top: 6px;
	font-size: 0.75rem;
	font-weight: 500;
}

.tile-details {
	grid-area: details;
	font-size: 0.84375rem;
}

.tile-details span {
	white-space: nowrap;
}

.page-links {
	display: flex;
	flex-wrap: wrap;
	justify-content: center;
	gap: 8px;
	margin-top: 24px;
}

/* The chosen subject moves to the start of its scrolling row, where it is in view. */
@media (max-width: 699px) {
	[aria-label="Subject"] :is(:first-child, [aria-current="true"]) {
		order: -1;
	}
}

@media (min-width: 700px) {
	.filters {
		grid-template-columns: minmax(0, 1fr) minmax(0, 24rem);
	}

	.chips {
		flex-wrap: wrap;
	}

	.tiles {
		grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
		gap: 12px;
	}

	.tile {
		padding: 16px;
	}
}
