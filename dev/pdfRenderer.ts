import { text as readText } from "node:stream/consumers";
import { type Browser, chromium } from "@playwright/test";
import { findChromiumPath } from "./chromium";
import { type LocalServer, startLocalServer } from "./localServer";

async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
	const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
	try {
		await page.setContent(html);
		return await page.pdf({ preferCSSPageSize: true, printBackground: true });
	} finally {
		await page.close();
	}
}

/** Answers a POST of HTML with its PDF, standing in for the phone's print renderer. Chromium starts on the first request. */
export async function startPdfRenderer(port = 0): Promise<LocalServer> {
	let browserPromise: Promise<Browser> | undefined;
	const server = await startLocalServer(async (request, response) => {
		response.setHeader("Access-Control-Allow-Origin", "*");
		try {
			browserPromise ??= chromium.launch({ executablePath: findChromiumPath() });
			response.end(await renderPdf(await browserPromise, await readText(request)));
		} catch (error) {
			console.error("PDF rendering failed", error);
			response.writeHead(500).end();
		}
	}, port);
	return {
		url: server.url,
		close: async () => {
			await server.close();
			await (await browserPromise)?.close();
		},
	};
}
