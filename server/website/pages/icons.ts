import { readIconSet } from "../../iconSets";
import { type Html, html } from "../html";

const findIcon = readIconSet("mdi");

/** Renders a decorative MaterialCommunityIcons icon in the current text colour. */
export function renderIcon(name: string): Html {
	const icon = findIcon(name);
	if (!icon) return html``;
	return html`<svg class="icon" viewBox="${icon.viewBox}" aria-hidden="true">${{ markup: icon.body }}</svg>`;
}
