import { DEV_PORTS } from "./ports";

/** Development defaults for the server's required variables, other than DATABASE_URL and SMTP_URL. */
export const DEV_SERVER_ENVIRONMENT = {
	MAIL_FROM: "Penlight <penlight@example.com>",
	PUBLIC_URL: `http://localhost:${DEV_PORTS.api}`,
	PORT: String(DEV_PORTS.api),
};
