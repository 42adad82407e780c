import createConfig from "./app.config";

function createConfigWith(environment) {
	Object.assign(process.env, environment);
	return createConfig();
}

beforeEach(() => {
	delete process.env.EXPO_PUBLIC_API_URL;
});

test.each([undefined, "", "http://api.example.org"])(
	"a release build rejects the API address %j",
	(apiUrl) => {
		expect(() => createConfigWith({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
			"EXPO_PUBLIC_API_URL must start with https://",
		);
	},
);

test("a release build embeds an HTTPS API address", () => {
	const config = createConfigWith({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: "https://api.example.org" });
	expect(config.extra.apiUrl).toBe("https://api.example.org");
});

test("a development build needs no API address", () => {
	expect(createConfigWith({ NODE_ENV: "development" }).extra.apiUrl).toBeUndefined();
});
