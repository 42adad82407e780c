import { z } from "zod";

const configSchema = z.object({
	DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
	SMTP_URL: z.string().regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
	MAIL_FROM: z.string().includes("@", "must contain an email address"),
	PUBLIC_URL: z
		.string()
		.pipe(z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" }))
		.transform((url) => new URL(url).origin),
	PORT: z.string().transform(Number).pipe(z.int("must be a port number").min(0).max(65_535)),
	HOST: z.string().default("0.0.0.0"),
	/** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
	TRUSTED_PROXIES: z.string().optional(),
	/** The default allows 1,000 pupils behind one address to make 60 requests a minute each. */
	RATE_LIMIT_PER_MINUTE: z.coerce.number("must be a number").int().positive().default(60_000),
	/** Replaces server/catalogue. */
	CATALOGUE_DIRECTORY: z.string().optional(),
	LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
	const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
	const config = configSchema.safeParse(variables, {
		error: (issue) => (issue.input === undefined ? "is not set" : undefined),
	});
	if (config.success) return config.data;
	const problems = config.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
	throw new Error(`Invalid environment variables:\n${problems.join("\n")}`);
}
