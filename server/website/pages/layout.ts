import { type Html, html } from "../html";
import { renderIcon } from "./icons";

const SITE_DESCRIPTION = "Free vocabulary bars and workspaces for Penlight.";

interface Page {
	title: string;
	description?: string;
	/** The stylesheet in assets/ that the page needs besides base.css. */
	stylesheet?: "browse" | "item" | "form";
	content: Html;
}

interface EmptyState {
	icon: string;
	heading: Html;
	message: string;
}

export function renderLayout({ title, description = SITE_DESCRIPTION, stylesheet, content }: Page): Html {
	return html`<!doctype html>
<html lang="en-GB">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<meta name="color-scheme" content="light dark">
		<title>${title} · Penlight</title>
		<meta name="description" content="${description}">
		<meta property="og:title" content="${title}">
		<meta property="og:description" content="${description}">
		<link rel="icon" href="/assets/logo.svg">
		<link rel="stylesheet" href="/assets/base.css">
		${stylesheet && html`<link rel="stylesheet" href="/assets/${stylesheet}.css">`}
	</head>
	<body>
		<header class="site-header">
			<a class="brand" href="/"><img src="/assets/logo.svg" alt="" width="36" height="36">Penlight</a>
		</header>
		<main>${content}</main>
		<footer class="site-footer">
			<a href="/">Resources</a>
			<a href="/credits">Credits</a>
			<a href="/delete-account">Delete your account</a>
		</footer>
	</body>
</html>`;
}

/** Renders an icon, one sentence and a link to the whole library. */
export function renderEmptyState({ icon, heading, message }: EmptyState): Html {
	return html`
		<div class="empty-state">
			<span class="icon-tile">${renderIcon(icon)}</span>
			${heading}
			<p class="secondary">${message}</p>
			<a class="button" href="/">See all resources</a>
		</div>`;
}
