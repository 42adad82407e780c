import {
	GlobalWorkerOptions,
	getDocument,
	type PDFDocumentLoadingTask,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import PdfWorker from "pdfjs-dist/legacy/build/pdf.worker.min.mjs?worker&inline";
import { readEmbeddedFile } from "./embeddedFiles";

class EmbeddedFileFactory {
	async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
		return readEmbeddedFile(filename);
	}
}

class EmbeddedCMapFactory {
	async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
		return { cMapData: readEmbeddedFile(`${name}.bcmap`), isCompressed: true };
	}
}

// The worker starts with the page, so that it compiles while the file is uploaded.
GlobalWorkerOptions.workerPort = new PdfWorker();

/** The pdf.js scripting sandbox is not bundled, so a PDF's own scripts never run. */
export function loadPdf(data: Uint8Array): PDFDocumentLoadingTask {
	return getDocument({
		data,
		isEvalSupported: false,
		useWorkerFetch: false,
		CMapReaderFactory: EmbeddedCMapFactory,
		StandardFontDataFactory: EmbeddedFileFactory,
		WasmFactory: EmbeddedFileFactory,
	});
}
