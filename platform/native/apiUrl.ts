const DEVELOPMENT_API_PORT = 3000;

interface ApiUrlSources {
	/** The value of EXPO_PUBLIC_API_URL at build time. */
	configuredUrl: string | undefined;
	/** Metro's "host:port", present in development builds. */
	metroHostUri: string | undefined;
	isDevelopment: boolean;
}

/** A development build defaults to Metro's host. A release build requires an HTTPS address. */
export function resolveApiUrl({ configuredUrl, metroHostUri, isDevelopment }: ApiUrlSources): string {
	if (!isDevelopment && !configuredUrl?.startsWith("https://")) {
		throw new Error(
			`EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${configuredUrl}`,
		);
	}
	if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
	const metroHostname = (metroHostUri ?? "localhost").replace(/:\d+$/, "");
	return `http://${metroHostname}:${DEVELOPMENT_API_PORT}`;
}
