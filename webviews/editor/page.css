/* The app sets every custom property except the insets. They style the view, never the document. */

html,
body {
	height: 100%;
	margin: 0;
	overflow: hidden;
	background: var(--page-colour);
	-webkit-text-size-adjust: 100%;
	-webkit-tap-highlight-color: transparent;
}

#scroller {
	position: absolute;
	inset: 0;
	overflow: hidden auto;
	overscroll-behavior: contain;
	overflow-anchor: none;
	color: var(--text-colour);
	font:
		var(--font-size) / var(--line-spacing) "Writer",
		sans-serif;
}

.ProseMirror {
	box-sizing: border-box;
	min-height: 100%;
	padding: calc(var(--inset-top, 0px) + 16px) max(18px, (100% - 35em) / 2) 0;
	/* A border, because TenTap overwrites this element's bottom padding on Android. */
	border-bottom: calc(var(--inset-bottom, 0px) + 24px) solid transparent;
	outline: none;
	caret-color: var(--text-colour);
}

/* Containment spares the browser from measuring every other paragraph on each key. */
.ProseMirror > :where(p) {
	contain: layout;
}

p,
ul,
ol {
	margin: 0 0 0.5em;
}

h1,
h2,
h3 {
	margin: 0.6em 0 0.3em;
	line-height: max(1.2, var(--line-spacing) * 0.85);
}

h1 {
	font-size: 1.35em;
}

h2 {
	font-size: 1.18em;
}

h3 {
	font-size: 1em;
}

:is(h1, h2, h3):first-child {
	margin-top: 0;
}

ul,
ol {
	padding-left: 1.8em;
}

li > :is(p, ul, ol),
:is(td, th) > :last-child {
	margin-bottom: 0.15em;
}

sub,
sup {
	line-height: 0;
}

mark {
	background: var(--marker-colour);
	color: inherit;
}

.tableWrapper {
	margin-bottom: 0.7em;
	overflow-x: auto;
}

table {
	width: 100%;
	border-collapse: collapse;
}

td,
th {
	min-width: 2em;
	padding: 0.2em 0.45em;
	border: 1px solid var(--muted-colour);
	text-align: left;
	vertical-align: top;
}

.picture {
	max-width: 100%;
	height: auto;
	border-radius: 4px;
	vertical-align: bottom;
}

.ProseMirror-selectednode {
	outline: 2px solid var(--text-colour);
	outline-offset: 2px;
}

#scroller .ProseMirror-gapcursor::after {
	border-color: var(--text-colour);
}

[contenteditable="true"] > .is-editor-empty:is(p, h1, h2, h3):only-child::before {
	content: attr(data-placeholder);
	float: left;
	height: 0;
	color: var(--muted-colour);
	pointer-events: none;
}

.drawn-caret {
	position: absolute;
	width: 2px;
	border-radius: 1px;
	background: var(--text-colour);
	pointer-events: none;
}

.selection,
.selectedCell {
	background: var(--selection-colour);
}

.spoken-sentence,
.ProseMirror-search-match {
	padding-block: 0.08em;
	background: var(--sentence-highlight);
}

.spoken-word,
.ProseMirror-active-search-match {
	position: relative;
	border-radius: 0.15em;
	background: var(--word-highlight);
	box-shadow: 0 0 0 0.1em var(--word-highlight);
}
