import type { RichTextAttributes } from "@/db/schema/richText";
import { formatListNumber } from "@/shared/text/listNumbers";
import type { PageContent, Paragraph } from "../model/pageContent";
import { usePageState, type ViewerSource } from "./viewerStore";

const A4_SIZE = { width: 595, height: 842 };
const EMPTY_BOUNDS = { left: 0, top: 0, right: 0, bottom: 0 };

/** Writes each list number into its item's text, so that question numbers are spoken and highlighted. */
function insertListNumbers(list: HTMLOListElement): void {
	for (const [index, item] of Array.from(list.children).entries()) {
		const label = document.createElement("span");
		label.className = "list-number";
		label.textContent = `${formatListNumber(list.start + index, (list.type || "1") as RichTextAttributes["type"])}. `;
		item.firstElementChild?.prepend(label);
	}
}

/** `bytes` holds a fragment from the app's own renderer, which escapes the file's text. */
export function openHtmlSource(bytes: Uint8Array): ViewerSource {
	const template = document.createElement("template");
	template.innerHTML = new TextDecoder().decode(bytes);
	for (const lineBreak of template.content.querySelectorAll("br")) lineBreak.replaceWith("\n");
	for (const list of template.content.querySelectorAll("ol")) insertListNumbers(list);
	const paragraphs = Array.from(
		template.content.querySelectorAll("p, h1, h2, h3"),
		(element, index): Paragraph => {
			element.setAttribute("data-paragraph", String(index));
			return { text: element.textContent, role: "body", bounds: EMPTY_BOUNDS, runs: [] };
		},
	);
	const page: PageContent = { ...A4_SIZE, paragraphs, fields: [] };
	usePageState.setState({ pages: { 0: page } });
	return {
		content: { html: template.innerHTML },
		pageCount: 1,
		defaultPageSize: A4_SIZE,
		loadPage: async () => page,
	};
}
