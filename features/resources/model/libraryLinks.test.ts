import { parseLibraryLink } from "./libraryLinks";

test.each([
	["penlight://library/vb-volcanoes", "vb-volcanoes"],
	["penlight://library/vb-volcanoes/", "vb-volcanoes"],
	["Penlight://library/vb-volcanoes?source=mail#top", "vb-volcanoes"],
	["penlight://library/", null],
	["penlight://library/../backup", null],
	["penlight://library/vb-volcanoes/more", null],
	["penlight://settings/vb-volcanoes", null],
	["file:///essay.docx", null],
])("parseLibraryLink reads %s as %s", (url, expectedItemId) => {
	expect(parseLibraryLink(url)).toBe(expectedItemId);
});
