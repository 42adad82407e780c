* {
	box-sizing: border-box;
}

html {
	-webkit-text-size-adjust: none;
	-webkit-tap-highlight-color: transparent;
	/* The selection menu would offer look-up and sharing, also in an exam. */
	-webkit-touch-callout: none;
	user-select: none;
}

body {
	margin: 0;
}

#root {
	position: fixed;
	inset: 0;
	overflow: auto;
	overflow-anchor: none;
	overscroll-behavior: contain;
	touch-action: pan-x pan-y;
}

section {
	position: relative;
	isolation: isolate;
}

/* WebKit sends a tap as a click only to an element that looks clickable. */
section,
[data-paragraph] {
	cursor: pointer;
}

.highlight {
	position: absolute;
	inset: 0;
	pointer-events: none;
}

.spoken-sentence,
.spoken-word {
	position: absolute;
	border-radius: 0.2em;
	background: currentColor;
	box-shadow: 0 0 0 0.1em;
}

.spoken-sentence {
	color: var(--sentence-highlight);
}

.spoken-word {
	color: var(--word-highlight);
}

.page-view {
	display: flex;
	flex-direction: column;
	gap: 8px;
	width: calc(var(--page-width) * 1px);

	& section {
		/* CSS pixels per PDF point. */
		--scale: calc(var(--page-width) / var(--width));
		--sentence-highlight: #eef5be;
		--word-highlight: #cbea4c;
		min-height: calc(var(--scale) * var(--height) * 1px);
		overflow: clip;
		background: #fff;
		color: #14161b;
		font:
			calc(var(--scale) * 11px) / 1.25 Verdana,
			"DejaVu Sans",
			sans-serif;
	}

	& .highlight {
		mix-blend-mode: multiply;
	}
}

.page-canvas canvas {
	position: absolute;
	width: 100%;
	height: 100%;
}

.text-layer {
	position: absolute;
	color: transparent;
	transform: scale(var(--scale));
	transform-origin: 0 0;

	& p {
		position: absolute;
		margin: 0;
	}

	& p::before {
		content: "";
		position: absolute;
		inset: -5px -12px;
	}

	& span {
		position: absolute;
		top: 0;
		left: 0;
		white-space: pre;
		transform-origin: 0 0;
	}
}

.text-view {
	min-height: 100%;
	padding: 12px 18px 32px;
	background: var(--bg-colour);
	color: var(--text-colour);
	font:
		var(--font-size) / var(--line-spacing) var(--font-family),
		sans-serif;
	overflow-wrap: anywhere;

	& section {
		max-width: 36em;
		margin: 0 auto;
	}

	& header {
		display: flex;
		align-items: center;
		gap: 12px;
		padding-top: 8px;
		font-size: 0.7em;
		font-weight: 700;
	}

	& header::after {
		content: "";
		flex: 1;
		border-top: 1px solid;
		opacity: 0.25;
	}

	/* A page that has not loaded holds only its header. */
	& header:only-child {
		margin-bottom: 100vh;
	}

	& .highlight {
		z-index: -1;
	}
}

.paragraph-row {
	display: flex;
	align-items: center;

	& > [data-paragraph] {
		flex: 1;
		margin: 0.35em 0;
	}

	& > .heading {
		font-size: 1.3em;
		line-height: 1.3;
	}

	& > .marginal {
		margin: 0.1em 0;
		font-size: 0.7em;
	}
}

.word-file {
	overflow-wrap: anywhere;

	& [data-paragraph] {
		min-height: 1em;
		margin: 0.6em 0;
		white-space: pre-wrap;
	}

	& h1 {
		font-size: 1.5em;
		line-height: 1.3;
	}

	& h2 {
		font-size: 1.25em;
		line-height: 1.3;
	}

	& h3 {
		font-size: 1.1em;
	}

	& ul {
		padding-left: 1.3em;
	}

	& ol {
		padding-left: 1.7em;
		list-style: none;
	}

	& .list-number {
		display: inline-block;
		min-width: 1.7em;
		margin-left: -1.7em;
	}

	& img {
		max-width: 100%;
		height: auto;
	}

	& table {
		width: 100%;
		border-collapse: collapse;
		overflow-wrap: break-word;
	}

	& :is(td, th) {
		padding: 0 0.5em;
		border: 1px solid;
		text-align: left;
		vertical-align: top;
	}
}

.page-view .word-file {
	padding: 4em;
	font:
		1.1em / 1.4 Helvetica,
		Arial,
		sans-serif;
}
