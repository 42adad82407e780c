import { findChild, getChildValue, indexChildren, type XmlElement } from "./xml";

/** Resolves the inheritance of the styles in styles.xml. */
export class WordStyles {
	private readonly stylesById: Map<string | undefined, XmlElement>;

	constructor(root: XmlElement | undefined) {
		this.stylesById = indexChildren(root, "w:style", "w:styleId");
	}

	/** Returns the style and its ancestors, nearest first. */
	private listAncestry(styleId: string | undefined): XmlElement[] {
		const ancestry: XmlElement[] = [];
		let style = styleId && this.stylesById.get(styleId);
		while (style && !ancestry.includes(style)) {
			ancestry.push(style);
			style = this.stylesById.get(getChildValue(style, "w:basedOn") ?? "");
		}
		return ancestry;
	}

	/** Built-in styles have English names in every locale, unlike their IDs. An undefined style is named by its ID. */
	getName(styleId: string | undefined): string {
		return getChildValue(this.stylesById.get(styleId), "w:name") ?? styleId ?? "";
	}

	/** Returns the properties of `owner` followed by those of `styleIds`, so that the first child with a name is the effective one. */
	resolveProperties(
		owner: XmlElement,
		name: "w:pPr" | "w:rPr",
		styleIds: (string | undefined)[],
	): XmlElement {
		const sources = [owner, ...styleIds.flatMap((styleId) => this.listAncestry(styleId))];
		const children = sources.flatMap((source) => findChild(source, name)?.children ?? []);
		return { name, attributes: {}, children, text: "" };
	}
}
