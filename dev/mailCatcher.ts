import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

interface CaughtMail {
	recipient: string | undefined;
	sender: string | undefined;
	text: string;
	code: string | undefined;
}

export interface MailCatcher {
	/** The value for SMTP_URL. */
	url: string;
	messages: CaughtMail[];
	/** A code is here by the time that POST /auth/request has answered. */
	getLatestCode(recipient: string): string | undefined;
	close(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps every message in memory and delivers none. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
	const messages: CaughtMail[] = [];
	const smtpServer = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		onData: (stream, session, acknowledge) => {
			simpleParser(stream).then(({ from, text = "" }) => {
				const mail = {
					recipient: session.envelope.rcptTo[0]?.address,
					sender: from?.value[0]?.address,
					text,
					code: text.match(/\b\d{6}\b/)?.[0],
				};
				messages.push(mail);
				onMail?.(mail);
				acknowledge();
			}, acknowledge);
		},
	});
	const listener = smtpServer.listen(0, "127.0.0.1");
	await once(listener, "listening");
	return {
		url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
		messages,
		getLatestCode: (recipient) => messages.findLast((mail) => mail.recipient === recipient)?.code,
		close: () => new Promise((resolve) => smtpServer.close(resolve)),
	};
}
