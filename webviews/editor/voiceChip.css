.voice-chip:not([hidden]) {
	display: inline-flex;
	align-items: center;
	gap: 0.5em;
	box-sizing: border-box;
	min-height: 44px;
	margin: -1px 0;
	padding: 0.3em 0.85em;
	/* The transparent border enlarges the touch target. */
	border: 4px solid transparent;
	border-radius: 999px;
	background: var(--text-colour) padding-box;
	color: var(--page-colour);
	font: inherit;
	font-size: max(14px, 0.8em);
	font-variant-numeric: tabular-nums;
	line-height: 1.2;
	vertical-align: middle;
	-webkit-user-select: none;
	user-select: none;
}

.voice-chip::before {
	content: "";
	width: 0.75em;
	height: 0.75em;
	background: currentColor;
	clip-path: polygon(10% 0, 100% 50%, 10% 100%);
}

.voice-chip.playing::before {
	border-radius: 2px;
	clip-path: none;
}

/* Generated content keeps the time out of the page's text, which the keyboard reads. */
.voice-chip::after {
	content: attr(data-time);
}
