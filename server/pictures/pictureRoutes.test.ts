import sharp from "sharp";
import { readFailure } from "../test/requests";
import { startTestServer } from "../test/TestServer";

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.close());

async function findTitles(query) {
	return (await server.getJson(`/pictures?q=${query}`)).map((picture) => picture.title);
}

async function fetchImage(path) {
	const response = await server.sendRequest("GET", path);
	return sharp(Buffer.from(await response.arrayBuffer()));
}

describe("GET /pictures", () => {
	it.each([
		["volcano", "volcano"],
		["volkanos", "volcano"],
		["roman soldier", "centurion helmet"],
		["democracy", "vote"],
		["enzyme", "enzyme"],
	])("ranks first for %j the picture %s", async (query, expectedTitle) => {
		expect((await findTitles(query))[0]).toBe(expectedTitle);
	});

	it("credits each picture's set and licence", async () => {
		expect((await server.getJson("/pictures?q=lungs")).map((picture) => picture.credit)).toEqual([
			"OpenMoji, CC BY-SA 4.0",
			"Game-icons.net, CC BY 3.0",
			"Health Icons, MIT licence",
		]);
	});

	it("returns at most 30 pictures", async () => {
		expect(await findTitles("face")).toHaveLength(30);
	});

	it.each([
		["desert", "desert eagle"],
		["finger", "middle finger"],
		["water", "water pistol"],
		["slipknot", "slipknot"],
		["worker", "female sex worker"],
		["beer", "beer mug"],
		["smoking", "cigarette"],
	])("omits for %j the picture %s", async (query, unsuitableTitle) => {
		expect(await findTitles(query)).not.toContain(unsuitableTitle);
	});

	it.each(["suicide", "self-harm", "Guns", "penis"])("finds nothing for %s", async (query) => {
		expect(await findTitles(query)).toEqual([]);
	});

	it.each(["/pictures", "/pictures?q=%20"])("answers 400 naming q for %s", async (path) => {
		const failure = await readFailure(await server.sendRequest("GET", path));
		expect(failure).toMatchObject({ status: 400, message: expect.stringMatching(/^q: /) });
	});
});

describe("GET /pictures/:id.png", () => {
	it("serves an opaque PNG of the listed size from each set", async () => {
		expect.assertions(3);
		for (const { url, width, height } of await server.getJson("/pictures?q=lungs")) {
			const image = await fetchImage(url);
			expect(await image.metadata()).toMatchObject({ format: "png", width, height, hasAlpha: false });
		}
	});

	it.each(["openmoji-1f595", "game-icons-desert-eagle"])(
		"answers 404 for the filtered picture %s",
		async (id) => {
			expect((await server.sendRequest("GET", `/pictures/${id}.png`)).status).toBe(404);
		},
	);
});
