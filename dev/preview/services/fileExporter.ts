import type { FileExporter } from "@/platform/FileExporter";
import { recordOutput } from "../outputLog";

const URI_SCHEME = "download:";

/** Set this localStorage key to "failing" or "revoked" to simulate that state of a cloud provider. */
function getProviderState(): string | null {
	return localStorage.getItem("previewProviderState");
}

function downloadFile(name: string, bytes: Uint8Array): void {
	recordOutput("exportedFileName", name);
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([bytes.slice()]));
	link.download = name;
	link.click();
}

/** Every file that leaves the app becomes a browser download. */
export const fileExporter: FileExporter = {
	saveFile: async ({ name, bytes }) => {
		downloadFile(name, bytes);
		return URI_SCHEME + name;
	},
	hasAccess: async () => getProviderState() !== "revoked",
	overwriteFile: async (uri, bytes) => {
		if (getProviderState() === "failing") throw new Error(`Simulated write failure for uri ${uri}`);
		downloadFile(uri.slice(URI_SCHEME.length), bytes);
	},
	shareFile: async ({ name, bytes }) => downloadFile(name, bytes),
};
