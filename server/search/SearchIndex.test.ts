import { SearchIndex } from "./SearchIndex";

/** Searches items that are given as their bodies by title, and returns the titles found. */
function findTitles(bodiesByTitle, query) {
	const index = new SearchIndex(Object.keys(bodiesByTitle), (title) => ({
		title,
		summary: "",
		body: bodiesByTitle[title],
	}));
	return index.findItems(query);
}

describe("SearchIndex", () => {
	it.each([
		["volcanos", "volcanoes"],
		["volkano", "volcanoes"],
		["volc", "volcanoes"],
		["fotosinthesis", "photosynthesis"],
		["erthkwake", "earthquakes"],
		["jografy", "geography"],
		["rivres", "rivers"],
		["dody", "body"],
		["  MAGMA! ", "magma"],
		["resume", "résumé"],
		["writer’s", "writer's"],
		["mag\u00ADma", "magma"],
	])("finds %j as %s", (query, word) => {
		expect(findTitles({ Expected: word, Other: "triangle" }, query)).toEqual(["Expected"]);
	});

	it.each([
		["color", "colour", "colon"],
		["labor", "labour", "laboratory"],
		["center", "centre", "enter"],
		["meters", "metres", "meteors"],
		["urbanization", "urbanisation", "organisation"],
		["analyze", "analyse", "analogy"],
		["defense", "defence", "dense"],
		["program", "programme", "diagram"],
		["hemoglobin", "haemoglobin", "goblin"],
		["sulfur", "sulphur", "suffer"],
		["gray", "grey", "gram"],
		["aluminum", "aluminium", "alumni"],
	])("finds the American %s as %s and not as %s", (query, word, similarWord) => {
		expect(findTitles({ Other: similarWord, Expected: word }, query)).toEqual(["Expected"]);
	});

	it("ranks a title above a word inside", () => {
		expect(findTitles({ Coasts: "rivers rivers", Rivers: "" }, "rivers")).toEqual(["Rivers", "Coasts"]);
	});

	it("ranks a shorter title first", () => {
		expect(findTitles({ "Blood cells": "", Cells: "" }, "cells")).toEqual(["Cells", "Blood cells"]);
	});

	it("does not correct a word that an item holds", () => {
		expect(findTitles({ Fire: "heat", Body: "heart" }, "heart")).toEqual(["Body"]);
	});

	it("completes a title from a word that an item holds", () => {
		expect(findTitles({ Art: "photo", Photosynthesis: "" }, "photo")).toContain("Photosynthesis");
	});

	it("finds a title by its homophone", () => {
		expect(findTitles({ Debate: "whether", Weather: "" }, "whether")).toContain("Weather");
	});

	it("requires every word when an item holds them all", () => {
		expect(findTitles({ Rivers: "water", Rain: "water cycle" }, "water cycle")).toEqual(["Rain"]);
	});

	it("ignores a word that no item holds", () => {
		expect(findTitles({ Rivers: "", Coasts: "" }, "rivers homework")).toEqual(["Rivers"]);
	});

	it("ignores stop words", () => {
		expect(findTitles({ "The Normans": "", Romans: "" }, "the romans")).toEqual(["Romans"]);
	});

	it.each(["xyzzy", "!!!", "火山"])("finds nothing for %s", (query) => {
		expect(findTitles({ Volcanoes: "magma 1980" }, query)).toEqual([]);
	});

	it("does not correct a number", () => {
		expect(findTitles({ Normans: "1066" }, "1966")).toEqual([]);
	});
});
