import type { ServerErrorCode } from "../../../api/contract/errors";
import { type Html, html } from "../html";
import { renderEmptyState, renderLayout } from "./layout";

interface ErrorText {
	icon: string;
	title: string;
	message: string;
}

const NOT_FOUND_TEXT: ErrorText = {
	icon: "compass-off-outline",
	title: "We can't find that page",
	message: "The link may be old, or part of it may be missing.",
};

const DEFAULT_TEXT: ErrorText = {
	icon: "cloud-alert-outline",
	title: "That didn't work",
	message: "Something went wrong on our side. Try again soon.",
};

const TEXTS_BY_CODE: Partial<Record<ServerErrorCode, ErrorText>> = {
	notFound: NOT_FOUND_TEXT,
	invalidRequest: NOT_FOUND_TEXT,
	rateLimited: {
		icon: "timer-sand",
		title: "Too many tries for now",
		message: "Wait a while, then try again.",
	},
};

export function renderErrorPage(code: ServerErrorCode): Html {
	const { icon, title, message } = TEXTS_BY_CODE[code] ?? DEFAULT_TEXT;
	return renderLayout({
		title,
		content: renderEmptyState({ icon, heading: html`<h1>${title}</h1>`, message }),
	});
}
