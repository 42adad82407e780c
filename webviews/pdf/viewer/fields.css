button {
	padding: 0;
	border: 0;
	margin: 0;
	background: none;
	color: inherit;
	font: inherit;
	text-align: left;
}

.answer {
	position: relative;
	/* A block button would centre its text vertically. */
	display: flex;
	align-items: flex-start;
	width: 100%;
	white-space: pre-wrap;
	overflow-wrap: anywhere;
}

.answer,
.tick::before {
	border: var(--field-border);
	background: var(--field-fill);
}

.dropdown::after {
	content: "▾";
	padding-left: 0.4em;
	margin-left: auto;
}

.tick {
	position: relative;

	&::before,
	&::after {
		content: "";
		position: absolute;
		inset: var(--tick-inset);
		border-radius: 20%;
	}

	&[role="radio"]::before {
		border-radius: 50%;
	}

	&[aria-checked="true"]::after {
		background: currentColor;
		clip-path: polygon(16% 54%, 26% 44%, 41% 59%, 74% 24%, 85% 34%, 41% 80%);
	}

	&[role="radio"]::after {
		clip-path: circle(28%);
	}
}

.field-frame {
	--field-border: 1px solid #4a8cc4;
	--field-fill: #e8f4ff;
	--tick-inset: 0;
	position: absolute;
	z-index: 1;
	display: flex;
	align-items: center;

	& > button {
		width: 100%;
		height: 100%;
		min-height: 1em;
	}

	& > .answer {
		min-height: 1.25em;
		padding: 0 0.2em;
		overflow: hidden;
		border-radius: 2px;
	}

	& .placeholder {
		color: #3d6485;
		white-space: nowrap;
	}

	&[data-selected="true"] {
		z-index: 2;
		border-radius: 2px;
		outline: 2px solid #1669b2;
	}

	&[data-selected="true"] > * {
		touch-action: none;
	}
}

.resize-handle {
	position: absolute;
	right: -22px;
	bottom: -22px;
	width: 44px;
	height: 44px;
	background: radial-gradient(circle, #1669b2 8px, #fff 8.5px 10.5px, transparent 11px);
}

.text-view {
	--field-border: 1.5px solid color-mix(in srgb, #4a8cc4 75%, var(--text-colour));
	--field-fill: color-mix(in srgb, #4aa8f4 12%, var(--bg-colour));
	--tick-inset: 8px;

	& .answer {
		min-height: 48px;
		padding: 10px 14px;
		border-radius: 12px;
		margin: 4px 0 14px;
	}

	& .placeholder {
		font-style: italic;
		opacity: 0.75;
	}

	& .tick {
		flex: none;
		width: 44px;
		height: 44px;
		margin: 0 4px 0 -8px;
	}
}

button:enabled:active {
	opacity: 0.75;
}
