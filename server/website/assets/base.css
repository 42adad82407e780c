@font-face {
	font-family: Lexend;
	font-weight: 100 900;
	font-display: swap;
	src: url("lexend-latin-wght-normal.woff2") format("woff2");
}

/* The colours are those of the app's ui/tokens/colours.ts. */
:root {
	--background: #f5f4ee;
	--surface: #ffffff;
	--surface-raised: #eae9e1;
	--border: #d6d5cb;
	--text: #171a20;
	--text-secondary: #585e6a;
	--accent: #d4f25a;
	--accent-text: #456000;
	--danger: #b3261e;
	--on-tile: #14161b;
	--glow: #d4f25a59;
}

@media (prefers-color-scheme: dark) {
	:root {
		--background: #0f1115;
		--surface: #1a1d23;
		--surface-raised: #272b33;
		--border: #353a44;
		--text: #f3f4f0;
		--text-secondary: #a9afba;
		--accent-text: #d4f25a;
		--danger: #ff8a7a;
		--glow: #d4f25a29;
	}
}

* {
	box-sizing: border-box;
	margin: 0;
	padding: 0;
}

html {
	background: radial-gradient(circle 30rem at top right, var(--glow), transparent) no-repeat var(--background);
}

body {
	display: flex;
	flex-direction: column;
	max-width: 72rem;
	min-height: 100dvh;
	margin: 0 auto;
	padding: 0 16px;
	color: var(--text);
	font:
		1rem / 1.5 Lexend,
		system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}

main {
	flex: 1;
}

h1,
h2,
h3 {
	font-weight: 600;
	line-height: 1.25;
}

h1 {
	font-size: 1.875rem;
}

h2 {
	font-size: 1.1875rem;
}

a {
	color: var(--accent-text);
}

input,
button {
	color: inherit;
	font: inherit;
}

a:active,
button:active {
	opacity: 0.75;
}

:focus-visible {
	outline: 3px solid var(--accent-text);
	outline-offset: 2px;
}

.secondary {
	color: var(--text-secondary);
}

.icon {
	flex: none;
	width: 1.5rem;
	height: 1.5rem;
}

.site-header {
	padding: 12px 0;
}

.brand {
	display: inline-flex;
	align-items: center;
	gap: 12px;
	min-height: 44px;
	color: var(--text);
	font-size: 1.1875rem;
	font-weight: 600;
	text-decoration: none;
}

.site-footer {
	display: flex;
	flex-wrap: wrap;
	column-gap: 24px;
	margin-top: 48px;
	padding: 12px 0 24px;
	border-top: 1px solid var(--border);
}

.site-footer a {
	padding: 12px 0;
	color: var(--text-secondary);
	font-size: 0.875rem;
}

/* The transparent border becomes the button's outline in a forced-colours mode. */
.button {
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 8px;
	min-height: 54px;
	padding: 8px 24px;
	border: 1px solid transparent;
	border-radius: 16px;
	background: var(--accent);
	color: var(--on-tile);
	font-weight: 600;
	text-decoration: none;
	cursor: pointer;
}

.button.plain {
	background: var(--surface-raised);
	color: var(--text);
}

.button.danger {
	background: var(--danger);
	color: var(--background);
}

.empty-state {
	display: flex;
	flex-direction: column;
	align-items: center;
	gap: 12px;
	max-width: 26rem;
	margin: 48px auto;
	text-align: center;
}

.empty-state .button {
	align-self: stretch;
	margin-top: 12px;
}

.icon-tile {
	display: flex;
	margin-bottom: 12px;
	padding: 24px;
	border-radius: 24px;
	background: var(--accent);
	color: var(--on-tile);
	rotate: -6deg;
}

.icon-tile .icon {
	width: 44px;
	height: 44px;
}
