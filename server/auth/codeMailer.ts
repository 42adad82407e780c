import { createTransport } from "nodemailer";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../api/contract/auth";
import type { Config } from "../config";
import { ServiceError } from "../http/ServiceError";

/** Below the app's request timeout, so that it learns of a stalled SMTP server. */
const SMTP_TIMEOUT_MS = 8000;

export interface CodeMailer {
	sendCode(email: string, code: string): Promise<void>;
}

function formatMessage(code: string): string {
	return [
		"Your Penlight code is:",
		code,
		`It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
		"If you didn't ask for a code, you can ignore this email.",
	].join("\n\n");
}

export function createCodeMailer(config: Pick<Config, "SMTP_URL" | "MAIL_FROM">): CodeMailer {
	const transport = createTransport({
		url: config.SMTP_URL,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});
	return {
		sendCode: async (email, code) => {
			try {
				await transport.sendMail({
					from: config.MAIL_FROM,
					to: email,
					subject: "Your Penlight code",
					text: formatMessage(code),
				});
			} catch (error) {
				// The SMTP server's reply may quote the address or the message, so only its codes are kept.
				const { code: errorCode, responseCode = "none" } = error as { code?: string; responseCode?: number };
				throw new ServiceError("unavailable", "The code could not be mailed", {
					cause: new Error(`SMTP delivery failed with ${errorCode}, response code ${responseCode}`),
				});
			}
		},
	};
}
