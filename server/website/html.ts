import escapeHtml from "escape-html";
import type { FastifyReply } from "fastify";

/** Markup that is safe to send. */
export interface Html {
	markup: string;
}

type HtmlValue = Html | string | number | false | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
	if (value === false || value === undefined) return "";
	if (Array.isArray(value)) return value.map(serializeValue).join("");
	return typeof value === "object" ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, joins arrays, and omits false and undefined. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
	return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}

export function sendPage(reply: FastifyReply, page: Html): FastifyReply {
	return reply.type("text/html; charset=utf-8").send(page.markup);
}
