import type { FastifyCorsOptions } from "@fastify/cors";
import type { FastifyHelmetOptions } from "@fastify/helmet";

/** Any origin is safe to allow, because credentials travel in a bearer header and never in a cookie. */
export const CORS_OPTIONS: FastifyCorsOptions = {
	origin: "*",
	methods: ["GET", "POST", "PUT", "DELETE"],
	exposedHeaders: ["ETag", "Retry-After", "X-Total-Count"],
	maxAge: 7200,
};

export const HELMET_OPTIONS: FastifyHelmetOptions = {
	contentSecurityPolicy: {
		useDefaults: false,
		// The website has no scripts. Style attributes carry the colours of items and tabs.
		directives: {
			defaultSrc: ["'self'"],
			scriptSrc: ["'none'"],
			styleSrcAttr: ["'unsafe-inline'"],
			baseUri: ["'none'"],
			formAction: ["'self'"],
			frameAncestors: ["'none'"],
		},
	},
	crossOriginResourcePolicy: { policy: "cross-origin" },
};
