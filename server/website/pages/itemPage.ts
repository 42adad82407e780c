import {
	getLibraryPagePath,
	LIBRARY_LINK_PREFIX,
	type LibraryFile,
	type VocabBarFile,
} from "../../../api/contract/library";
import { type Html, html } from "../html";
import { renderIcon } from "./icons";
import { AGE_BAND_LABELS, formatCount, TYPE_LABELS } from "./labels";
import { renderLayout } from "./layout";
import { renderWorkspacePreview } from "./workspacePreview";

function renderVocabBarPreview({ tabs }: VocabBarFile): Html {
	const wordCount = tabs.flatMap((tab) => tab.words).length;
	const sections = tabs.map(
		(tab) => html`
			<section class="tab" style="--tile: ${tab.colour}">
				<h3>${tab.name}</h3>
				<ul class="words">${tab.words.map((word) => html`<li>${word}</li>`)}</ul>
			</section>`,
	);
	return html`
		<div class="preview-heading">
			<h2>The words</h2>
			<p class="secondary">${formatCount(tabs.length, "tab")} · ${formatCount(wordCount, "word")}</p>
		</div>
		${sections}`;
}

export function renderItemPage(file: LibraryFile, publicUrl: string): Html {
	const ageLabel = `${file.ageBand === "adult" ? "" : "Ages "}${AGE_BAND_LABELS[file.ageBand]}`;
	return renderLayout({
		title: file.title,
		description: file.description,
		stylesheet: "item",
		content: html`
			<a class="back-link" href="/">${renderIcon("chevron-left")}All resources</a>
			<div class="item">
				<div class="summary">
					<div class="hero" style="--tile: ${file.colour}">
						${renderIcon(file.icon)}
						<p>${TYPE_LABELS[file.type]}</p>
						<h1>${file.title}</h1>
						<p>${file.subject} · ${ageLabel}</p>
					</div>
					<p class="secondary">${file.description}</p>
					<a class="button" href="${LIBRARY_LINK_PREFIX}${file.id}">${renderIcon("arrow-down")}Add to Penlight</a>
					<div class="share">
						<p class="secondary">The button works on a phone or tablet that has Penlight. To share this page, send its link:</p>
						<p class="share-url">${publicUrl}${getLibraryPagePath(file.id)}</p>
					</div>
				</div>
				<div>${file.type === "vocabbar" ? renderVocabBarPreview(file) : renderWorkspacePreview(file)}</div>
			</div>`,
	});
}
