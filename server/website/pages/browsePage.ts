import {
	getLibraryPagePath,
	LIBRARY_PAGE_SIZE,
	type LibraryItem,
	type LibraryQuery,
} from "../../../api/contract/library";
import type { LibraryPage } from "../../library/LibraryService";
import { type Html, html } from "../html";
import { getBrowsePath, renderBrowseFilters } from "./browseFilters";
import { renderIcon } from "./icons";
import { AGE_BAND_LABELS, formatCount, TYPE_LABELS } from "./labels";
import { renderEmptyState, renderLayout } from "./layout";

function renderTile(item: LibraryItem): Html {
	return html`
		<li>
			<a class="tile" href="${getLibraryPagePath(item.id)}" style="--tile: ${item.colour}">
				${renderIcon(item.icon)}
				<h3>${item.title}</h3>
				<span class="tile-type">${TYPE_LABELS[item.type]}</span>
				<span class="tile-details">${item.subject} · <span>${AGE_BAND_LABELS[item.ageBand]}</span></span>
			</a>
		</li>`;
}

function renderPageLinks(query: LibraryQuery, totalCount: number): Html {
	const { offset = 0, limit = LIBRARY_PAGE_SIZE } = query;
	if (offset === 0 && totalCount <= limit) return html``;
	const previousPath = getBrowsePath({ ...query, offset: Math.max(offset - limit, 0) });
	const nextPath = getBrowsePath({ ...query, offset: offset + limit });
	return html`
		<nav class="page-links" aria-label="Pages">
			${offset > 0 && html`<a class="button plain" rel="prev" href="${previousPath}">Previous page</a>`}
			${offset + limit < totalCount && html`<a class="button" rel="next" href="${nextPath}">Next page</a>`}
		</nav>`;
}

function renderResults(query: LibraryQuery, { items, totalCount }: LibraryPage): Html {
	if (items.length === 0) {
		return renderEmptyState({
			icon: "magnify",
			heading: html`<h2>Nothing found</h2>`,
			message: "Try another word, or look through everything.",
		});
	}
	return html`
		<h2>${formatCount(totalCount, "resource")}${query.q && ` for “${query.q}”`}${query.subject && ` in ${query.subject}`}</h2>
		<ul class="tiles">${items.map(renderTile)}</ul>
		${renderPageLinks(query, totalCount)}`;
}

export function renderBrowsePage(query: LibraryQuery, page: LibraryPage): Html {
	return renderLayout({
		title: query.q ? `Resources for “${query.q}”` : "Resources",
		stylesheet: "browse",
		content: html`
			<h1>Resources</h1>
			<p class="secondary">Free topic words and plans to write with.</p>
			${renderBrowseFilters(query)}
			<div id="results">${renderResults(query, page)}</div>`,
	});
}
