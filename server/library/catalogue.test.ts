import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import appGlyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { SUBJECTS } from "../../api/contract/library";
import { TILE_COLOURS } from "../../ui/tokens/colours";
import { readIconSet } from "../iconSets";
import { readCatalogue } from "./catalogue";

const catalogue = readCatalogue();
const bars = catalogue.filter((file) => file.type === "vocabbar");
const workspaces = catalogue.filter((file) => file.type === "workspace");

function findInvalidIds(files, isValid) {
	return files.filter((file) => !isValid(file)).map((file) => file.id);
}

function findDuplicates(texts) {
	return texts.map((text) => text.toLowerCase()).filter((text, index, all) => all.indexOf(text) !== index);
}

function hasLengthBetween(array, minLength, maxLength) {
	return array.length >= minLength && array.length <= maxLength;
}

function areOverlapping(first, second) {
	return (
		first !== second &&
		first.x < second.x + second.w &&
		second.x < first.x + first.w &&
		first.y < second.y + second.h &&
		second.y < first.y + first.h
	);
}

describe("the catalogue", () => {
	it("has at least 64 bars", () => {
		expect(bars.length).toBeGreaterThanOrEqual(64);
	});

	it("has at least 20 workspaces", () => {
		expect(workspaces.length).toBeGreaterThanOrEqual(20);
	});

	it("repeats no ID", () => {
		expect(findDuplicates(catalogue.map((file) => file.id))).toEqual([]);
	});

	it("covers exactly the listed subjects", () => {
		expect(new Set(catalogue.map((file) => file.subject))).toEqual(new Set(SUBJECTS));
	});

	it("uses icons that both the app and the website have", () => {
		const findWebsiteIcon = readIconSet("mdi");
		expect(findInvalidIds(catalogue, ({ icon }) => icon in appGlyphs && findWebsiteIcon(icon))).toEqual([]);
	});

	it("uses only the app's tile colours", () => {
		const hasTileColour = ({ colour }) => Object.values(TILE_COLOURS).includes(colour);
		const isValid = (file) => [file, ...(file.tabs ?? file.cells)].every(hasTileColour);
		expect(findInvalidIds(catalogue, isValid)).toEqual([]);
	});

	it("gives each bar 4 to 6 tabs", () => {
		expect(findInvalidIds(bars, ({ tabs }) => hasLengthBetween(tabs, 4, 6))).toEqual([]);
	});

	it("gives each tab 12 to 18 entries", () => {
		const isValid = ({ tabs }) => tabs.every((tab) => hasLengthBetween(tab.words, 12, 18));
		expect(findInvalidIds(bars, isValid)).toEqual([]);
	});

	it("repeats no entry within a bar", () => {
		const entries = bars.flatMap(({ id, tabs }) =>
			tabs.flatMap((tab) => tab.words.map((word) => `${id}: ${word}`)),
		);
		expect(findDuplicates(entries)).toEqual([]);
	});

	it("repeats no tab name within a bar", () => {
		const tabNames = bars.flatMap(({ id, tabs }) => tabs.map((tab) => `${id}: ${tab.name}`));
		expect(findDuplicates(tabNames)).toEqual([]);
	});

	it("has no overlapping cells", () => {
		const isValid = ({ cells }) =>
			!cells.some((first) => cells.some((second) => areOverlapping(first, second)));
		expect(findInvalidIds(workspaces, isValid)).toEqual([]);
	});
});

describe("readCatalogue", () => {
	const [bar] = bars;
	const [workspace] = workspaces;
	let directory;
	beforeEach(() => {
		directory = mkdtempSync(path.join(tmpdir(), "penlight-catalogue-"));
	});
	afterEach(() => rmSync(directory, { recursive: true }));

	it.each([
		["malformed JSON", bar.id, "{"],
		["an ID that differs from its name", "vb-other", JSON.stringify(bar)],
		["a title of 61 characters", bar.id, JSON.stringify({ ...bar, title: "x".repeat(61) })],
		[
			"a link to a missing cell",
			workspace.id,
			JSON.stringify({ ...workspace, cells: workspace.cells.slice(1) }),
		],
	])("names a file with %s", (_fault, fileName, content) => {
		writeFileSync(path.join(directory, `${fileName}.json`), content);
		expect(() => readCatalogue(directory)).toThrow(`${fileName}.json`);
	});

	it("reads a file with a byte order mark", () => {
		writeFileSync(path.join(directory, `${bar.id}.json`), `\uFEFF${JSON.stringify(bar)}`);
		expect(readCatalogue(directory)).toEqual([bar]);
	});
});
