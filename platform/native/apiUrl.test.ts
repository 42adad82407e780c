import { resolveApiUrl } from "./apiUrl";

describe("resolveApiUrl", () => {
	it("uses Metro's host in a development build", () => {
		expect(
			resolveApiUrl({ configuredUrl: undefined, metroHostUri: "laptop.local:8081", isDevelopment: true }),
		).toBe("http://laptop.local:3000");
	});

	it("removes a trailing slash from the configured address", () => {
		expect(
			resolveApiUrl({
				configuredUrl: "https://api.example.org/",
				metroHostUri: undefined,
				isDevelopment: false,
			}),
		).toBe("https://api.example.org");
	});

	it.each([undefined, "http://api.example.org"])("rejects %s in a release build", (configuredUrl) => {
		expect(() => resolveApiUrl({ configuredUrl, metroHostUri: undefined, isDevelopment: false })).toThrow(
			"EXPO_PUBLIC_API_URL must start with https://",
		);
	});
});
