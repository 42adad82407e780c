import { FileRejectedError, MAX_PAGE_COUNT } from "../../files/fileLimits";
import type { Task } from "../../tasks/task";
import { DocxPackage } from "./DocxPackage";
import { findChild, type XmlElement } from "./xml";

/** The main part of a Word file, and the parts that it refers to. */
export interface DocumentParts {
	root: XmlElement;
	listXmlParts(type: XmlPartType): XmlElement[];
	findXmlPart(relationshipId: string | undefined): XmlElement | undefined;
	readPartBytes(relationshipId: string | undefined): Uint8Array | undefined;
}

const XML_PART_TYPES = [
	"styles",
	"numbering",
	"footnotes",
	"endnotes",
	"header",
	"footer",
	"diagramData",
] as const;

type XmlPartType = (typeof XML_PART_TYPES)[number];

/** A Word file has no fixed pages, so this uses the count that the last program to save it recorded. */
async function assertPageCount(docxPackage: DocxPackage): Promise<void> {
	const pageCount = Number(findChild(await docxPackage.readXml("docProps/app.xml"), "Pages")?.text);
	if (pageCount > MAX_PAGE_COUNT) throw new FileRejectedError("tooManyPages");
}

export async function loadDocumentParts(bytes: Uint8Array, task: Task): Promise<DocumentParts> {
	const docxPackage = new DocxPackage(bytes);
	const packageRelationships = await docxPackage.readRelationships("");
	const mainPath = packageRelationships.find(({ type }) => type === "officeDocument")?.path;
	if (!mainPath) throw new FileRejectedError("unsupported");
	await assertPageCount(docxPackage);
	const root = await docxPackage.readXml(mainPath, task);
	if (!root) throw new FileRejectedError("damaged");
	// Spreadsheets and presentations use the same container.
	if (root.name !== "w:document") throw new FileRejectedError("unsupported");

	const relationships = await docxPackage.readRelationships(mainPath);
	const xmlParts = new Map<string | undefined, XmlElement | undefined>();
	for (const { id, type, path } of relationships) {
		if (XML_PART_TYPES.some((xmlType) => xmlType === type))
			xmlParts.set(id, await docxPackage.readXml(path, { signal: task.signal }));
	}
	return {
		root,
		listXmlParts: (partType) =>
			relationships.filter(({ type }) => type === partType).flatMap(({ id }) => xmlParts.get(id) ?? []),
		findXmlPart: (relationshipId) => xmlParts.get(relationshipId),
		readPartBytes: (relationshipId) => {
			const relationship = relationships.find(({ id }) => id === relationshipId);
			return relationship && docxPackage.readBytes(relationship.path);
		},
	};
}
