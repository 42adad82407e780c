import { libraryFileSchema } from "../../api/contract/library";
import { readFailure } from "../test/requests";
import { startTestServer } from "../test/TestServer";
import { readCatalogue } from "./catalogue";

const catalogue = readCatalogue();
let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

async function findIds(queryString) {
	return (await server.getJson(`/library?${queryString}`)).map((item) => item.id);
}

describe("GET /library", () => {
	it("returns LibraryItem records without content", async () => {
		const [item] = await server.getJson("/library?q=volcanoes");
		expect(item).toEqual({
			id: "vb-volcanoes",
			type: "vocabbar",
			title: "Volcanoes",
			subject: "Geography",
			ageBand: "11-14",
			fileUrl: "/files/vb-volcanoes.json",
			version: expect.any(Number),
			description: expect.any(String),
			icon: expect.any(String),
			colour: expect.any(String),
		});
	});

	it.each(["", "type=&subject=&ageBand=&q="])("lists the whole catalogue for the query %j", async (query) => {
		expect(await findIds(query)).toHaveLength(catalogue.length);
	});

	it.each([
		["type=workspace", "type", "workspace"],
		["subject=Work+and+life", "subject", "Work and life"],
		["subject=geography", "subject", "Geography"],
		["ageBand=adult", "ageBand", "adult"],
	])("filters by %s", async (query, field, value) => {
		const expectedIds = catalogue.filter((file) => file[field] === value).map((file) => file.id);
		expect((await findIds(query)).sort()).toEqual(expectedIds.sort());
	});

	it.each([
		["volcanos", "Volcanoes"],
		["magma", "Volcanoes"],
		["mcbeth", "Macbeth"],
		["ejipt", "Ancient Egypt"],
		["urbanization", "Cities"],
		["WW1", "The First World War"],
		["world war II", "The Second World War"],
	])("ranks first for %j the item %s", async (query, expectedTitle) => {
		const [item] = await server.getJson(`/library?q=${query}`);
		expect(item.title).toBe(expectedTitle);
	});

	it("ranks every item first for its own title", async () => {
		for (const { id, title } of catalogue)
			expect((await findIds(`q=${encodeURIComponent(title)}`))[0]).toBe(id);
	});

	it("combines a search with a filter", async () => {
		const items = await server.getJson("/library?q=cells&type=workspace");
		expect(new Set(items.map((item) => item.type))).toEqual(new Set(["workspace"]));
	});

	it("returns the page that limit and offset select", async () => {
		expect(await findIds("limit=3&offset=2")).toEqual((await findIds("")).slice(2, 5));
	});

	it("counts the matches on all pages in X-Total-Count", async () => {
		const response = await server.sendRequest("GET", "/library?limit=3");
		expect(response.headers.get("X-Total-Count")).toBe(String(catalogue.length));
	});

	it.each([
		["type", "type=poster"],
		["ageBand", "ageBand=5-7"],
		["limit", "limit=201"],
		["offset", "offset=-1"],
		["q", "q=one&q=two"],
		["q", `q=${"a".repeat(101)}`],
	])("answers 400 naming %s for %s", async (parameter, query) => {
		expect(await readFailure(await server.sendRequest("GET", `/library?${query}`))).toEqual({
			status: 400,
			code: "invalidRequest",
			message: expect.stringMatching(`^${parameter}: `),
		});
	});
});

describe("GET /files/:id.json", () => {
	it("serves every item's file at its fileUrl", async () => {
		for (const { id, fileUrl } of await server.getJson("/library")) {
			const expectedFile = catalogue.find((file) => file.id === id);
			expect(libraryFileSchema.parse(await server.getJson(fileUrl))).toEqual(expectedFile);
		}
	});

	it("answers 304 when If-None-Match holds the file's ETag", async () => {
		const { headers } = await server.sendRequest("GET", "/files/vb-volcanoes.json");
		const response = await server.sendRequest("GET", "/files/vb-volcanoes.json", {
			headers: { "If-None-Match": headers.get("ETag") },
		});
		expect(response.status).toBe(304);
	});

	it("answers 404 for an unknown ID", async () => {
		const response = await server.sendRequest("GET", "/files/vb-missing.json");
		expect(await readFailure(response)).toMatchObject({ status: 404, code: "notFound" });
	});
});
