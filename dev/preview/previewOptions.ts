import { DEV_PORTS } from "../ports";

const parameters = new URLSearchParams(location.search);

/** The preview's query parameters. */
export const previewOptions = {
	apiUrl: parameters.get("api") ?? `http://localhost:${DEV_PORTS.api}`,
	pdfRendererUrl: parameters.get("pdfRenderer") ?? `http://localhost:${DEV_PORTS.pdfRenderer}`,
	/** The link that "launched" the app. */
	initialLink: parameters.get("link"),
	hasSimulatedKeyboard: parameters.get("keyboard") === "1",
	/** The system text size: 2 is 200%. */
	fontScale: Number(parameters.get("fontScale") ?? 1),
};
