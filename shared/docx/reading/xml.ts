import escapeHtml from "escape-html";
import { Parser } from "htmlparser2";
import { type Task, yieldProgress } from "../../tasks/task";

/** Office XML has no mixed content: an element holds either `children` or `text`. */
export interface XmlElement {
	name: string;
	attributes: Record<string, string>;
	children: XmlElement[];
	text: string;
}

const CHUNK_BYTE_COUNT = 128 * 1024;

/** Word's prefix for each namespace, by the end of the URI, which transitional and strict files share. */
const WORD_PREFIXES: [RegExp, string][] = [
	[/\/wordprocessingml\/(2006\/)?main$/, "w"],
	[/\/officeDocument\/(2006\/)?relationships$/, "r"],
	[/\/officeDocument\/(2006\/)?math$/, "m"],
	[/\/drawingml\/(2006\/)?wordprocessingDrawing$/, "wp"],
	[/\/drawingml\/(2006\/)?main$/, "a"],
	[/\/drawingml\/(2006\/)?picture$/, "pic"],
	[/\/markup-compatibility\/2006$/, "mc"],
];

/** Maps each prefix that `root` declares to Word's prefix, where they differ. */
function findPrefixAliases(root: XmlElement): Map<string, string> {
	const aliases = new Map<string, string>();
	for (const [name, uri] of Object.entries(root.attributes)) {
		const prefix = /^xmlns:(.+)/.exec(name)?.[1];
		const wordPrefix = WORD_PREFIXES.find(([pattern]) => pattern.test(uri))?.[1];
		if (prefix && wordPrefix && prefix !== wordPrefix) aliases.set(prefix, wordPrefix);
	}
	return aliases;
}

function renamePrefixes(element: XmlElement, aliases: ReadonlyMap<string, string>): XmlElement {
	const renamePrefix = (name: string): string =>
		name.replace(
			/^(xmlns:)?([^:]+)/,
			(_, declaration = "", prefix) => declaration + (aliases.get(prefix) ?? prefix),
		);
	return {
		name: renamePrefix(element.name),
		attributes: Object.fromEntries(
			Object.entries(element.attributes).map(([name, value]) => [renamePrefix(name), value]),
		),
		children: element.children.map((child) => renamePrefixes(child, aliases)),
		text: element.text,
	};
}

/** Parses UTF-8 `bytes` in chunks and returns the root element, with Word's namespace prefixes. */
export async function parseXml(bytes: Uint8Array, task: Task): Promise<XmlElement> {
	const topElements: XmlElement[] = [];
	const openElements: XmlElement[] = [];
	const parser = new Parser(
		{
			onopentag: (name, attributes) => {
				const element = { name, attributes, children: [], text: "" };
				(openElements.at(-1)?.children ?? topElements).push(element);
				openElements.push(element);
			},
			ontext: (text) => {
				const element = openElements.at(-1);
				if (element) element.text += text;
			},
			onclosetag: () => openElements.pop(),
		},
		{ xmlMode: true },
	);
	const decoder = new TextDecoder();
	for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
		if (offset > 0) await yieldProgress(task, offset / bytes.length);
		parser.write(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }));
	}
	const [root] = topElements;
	if (!root || openElements.length > 0) throw new Error("XML part has no complete root element");
	const aliases = findPrefixAliases(root);
	return aliases.size > 0 ? renamePrefixes(root, aliases) : root;
}

/** Returns the tags of `element` around `innerXml`. */
export function serialiseElement({ name, attributes }: XmlElement, innerXml: string): string {
	const attributeXml = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeHtml(value)}"`);
	return `<${name}${attributeXml.join("")}>${innerXml}</${name}>`;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
	return parent?.children.find((child) => child.name === name);
}

export function findChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
	return parent?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the outermost descendants that have one of `names`. */
export function findDescendants(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
	return (parent?.children ?? []).flatMap((child) =>
		names.includes(child.name) ? child : findDescendants(child, ...names),
	);
}

/** Returns the `w:val` attribute of the child called `name`. */
export function getChildValue(parent: XmlElement | undefined, name: string): string | undefined {
	return findChild(parent, name)?.attributes["w:val"];
}

/** Joins the text of the descendants called `name`. */
export function getDescendantText(parent: XmlElement | undefined, name: string): string {
	return findDescendants(parent, name)
		.map((element) => element.text)
		.join("");
}

/** Indexes the children called `name` by the attribute `keyAttribute`. */
export function indexChildren(
	parent: XmlElement | undefined,
	name: string,
	keyAttribute: string,
): Map<string | undefined, XmlElement> {
	return new Map(findChildren(parent, name).map((child) => [child.attributes[keyAttribute], child]));
}
