import { parseConfig } from "./config";

const ENVIRONMENT = {
	DATABASE_URL: "postgres://penlight:secret@db.example/penlight",
	SMTP_URL: "smtps://mail.example",
	MAIL_FROM: "Penlight <penlight@example.com>",
	PUBLIC_URL: "https://penlight.example/",
	PORT: "3000",
};

describe("parseConfig", () => {
	it.each(Object.keys(ENVIRONMENT))("names %s when the environment is empty", (name) => {
		expect(() => parseConfig({})).toThrow(`${name}: is not set`);
	});

	it("treats an empty variable as missing", () => {
		expect(() => parseConfig({ ...ENVIRONMENT, PORT: "" })).toThrow("PORT: is not set");
	});

	it.each([
		["PORT", "eighty"],
		["PUBLIC_URL", "penlight.example"],
		["SMTP_URL", "mail.example:25"],
		["LOG_LEVEL", "loud"],
	])("names %s when it is %s", (name, value) => {
		expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
	});

	it("drops the trailing slash of PUBLIC_URL", () => {
		expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe("https://penlight.example");
	});
});
