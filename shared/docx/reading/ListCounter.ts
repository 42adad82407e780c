import { formatListNumber, type ListNumberType } from "../../text/listNumbers";
import {
	findChild,
	findChildren,
	findDescendants,
	getChildValue,
	indexChildren,
	type XmlElement,
} from "./xml";

export interface ListPosition {
	listId: string;
	level: number;
	type: ListNumberType | "bullet";
	number: number;
}

export interface ListMarker {
	/** The number as Word shows it, such as "(b)" or "Question 2.1". Empty for a bullet. */
	label: string;
	/** Undefined when an HTML list cannot show `label`. */
	position?: ListPosition;
}

interface ListLevel {
	start: number;
	format: string;
	/** The label, in which "%1" stands for the number at the first level. */
	template: string;
	styleId: string | undefined;
	isRestartedByParent: boolean;
	/** True until the list's first item at this level has applied its `w:startOverride`. */
	hasPendingRestart: boolean;
}

interface ListInstance {
	levels: ListLevel[];
	/** The last number used at each level. Lists with one abstract definition share it. */
	numbers: Map<number, number>;
}

const NUMBER_TYPES: Record<string, ListNumberType> = {
	lowerLetter: "a",
	upperLetter: "A",
	lowerRoman: "i",
	upperRoman: "I",
};

function readLevel(abstractLevel: XmlElement, override: XmlElement | undefined): ListLevel {
	const level = findChild(override, "w:lvl") ?? abstractLevel;
	const startOverride = getChildValue(override, "w:startOverride");
	return {
		start: Number(startOverride ?? getChildValue(level, "w:start")) || 0,
		// A custom format is wrapped in mc:AlternateContent, with the standard one last.
		format: findDescendants(level, "w:numFmt").at(-1)?.attributes["w:val"] ?? "decimal",
		template: getChildValue(level, "w:lvlText")?.trim() ?? "",
		styleId: getChildValue(level, "w:pStyle"),
		isRestartedByParent: getChildValue(level, "w:lvlRestart") !== "0",
		hasPendingRestart: startOverride !== undefined,
	};
}

function readLists(root: XmlElement | undefined): Map<string | undefined, ListInstance> {
	const definitions = indexChildren(root, "w:abstractNum", "w:abstractNumId");
	const numbersByDefinition = new Map<XmlElement | undefined, ListInstance["numbers"]>();

	function findDefinition(list: XmlElement): XmlElement | undefined {
		const definition = definitions.get(getChildValue(list, "w:abstractNumId"));
		const linkedStyleId = getChildValue(definition, "w:numStyleLink");
		if (!linkedStyleId) return definition;
		return [...definitions.values()].find((other) => getChildValue(other, "w:styleLink") === linkedStyleId);
	}

	function readList(list: XmlElement): ListInstance {
		const definition = findDefinition(list);
		const overrides = indexChildren(list, "w:lvlOverride", "w:ilvl");
		const levels: ListLevel[] = [];
		for (const [levelIndex, level] of indexChildren(definition, "w:lvl", "w:ilvl"))
			levels[Number(levelIndex)] = readLevel(level, overrides.get(levelIndex));
		const numbers = numbersByDefinition.get(definition) ?? new Map();
		numbersByDefinition.set(definition, numbers);
		return { levels, numbers };
	}

	return new Map(findChildren(root, "w:num").map((list) => [list.attributes["w:numId"], readList(list)]));
}

function advanceNumber({ levels, numbers }: ListInstance, levelIndex: number, level: ListLevel): number {
	const previousNumber = level.hasPendingRestart ? undefined : numbers.get(levelIndex);
	const number = previousNumber === undefined ? level.start : previousNumber + 1;
	level.hasPendingRestart = false;
	numbers.set(levelIndex, number);
	for (const otherIndex of numbers.keys()) {
		if (otherIndex > levelIndex && levels[otherIndex]?.isRestartedByParent) numbers.delete(otherIndex);
	}
	return number;
}

function formatLabel({ levels, numbers }: ListInstance, template: string): string {
	return template.replace(/%(\d)/g, (_, digit) => {
		const levelIndex = Number(digit) - 1;
		const level = levels[levelIndex];
		if (!level || level.format === "none") return "";
		return formatListNumber(numbers.get(levelIndex) ?? level.start, NUMBER_TYPES[level.format]);
	});
}

/** Numbers paragraphs from numbering.xml as Word does. A file stores only the rules, not the numbers. */
export class ListCounter {
	private readonly lists: Map<string | undefined, ListInstance>;

	constructor(numberingRoot: XmlElement | undefined) {
		this.lists = readLists(numberingRoot);
	}

	/** Call once per paragraph, in document order, with its resolved `w:pPr`. */
	countParagraph(properties: XmlElement): ListMarker | undefined {
		const references = findChildren(properties, "w:numPr");
		const [listId] = references.flatMap((reference) => getChildValue(reference, "w:numId") ?? []);
		const list = this.lists.get(listId);
		if (!listId || !list) return undefined;

		const styleId = getChildValue(properties, "w:pStyle");
		const styleLevelIndex = list.levels.findIndex((level) => styleId && level?.styleId === styleId);
		const levelIndex = Number(getChildValue(references[0], "w:ilvl") ?? Math.max(styleLevelIndex, 0));
		const level = list.levels[levelIndex];
		if (!level) return undefined;

		const position = { listId, level: levelIndex, number: advanceNumber(list, levelIndex, level) };
		if (level.template === "") return undefined;
		if (level.format === "bullet") return { label: "", position: { ...position, type: "bullet" } };
		const label = formatLabel(list, level.template);
		const isPlainNumber =
			level.format !== "none" && level.template.replace(/[().]/g, "") === `%${levelIndex + 1}`;
		return isPlainNumber
			? { label, position: { ...position, type: NUMBER_TYPES[level.format] ?? "1" } }
			: { label };
	}
}
