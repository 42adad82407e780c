import { createPageExtractor } from "../extractPage";
import { loadPdf } from "../loadPdf";
import type { PageContent } from "../model/pageContent";
import { usePageState, type ViewerSource } from "./viewerStore";

export async function openPdfSource(bytes: Uint8Array): Promise<ViewerSource> {
	const pdf = await loadPdf(bytes).promise;
	const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
	const extractPage = createPageExtractor(pdf);
	const pagePromises: Promise<PageContent>[] = [];

	async function storePage(pageIndex: number): Promise<PageContent> {
		const page = await extractPage(pageIndex);
		usePageState.setState(({ pages }) => ({ pages: { ...pages, [pageIndex]: page } }));
		return page;
	}

	return {
		content: { pdf },
		pageCount: pdf.numPages,
		defaultPageSize: { width, height },
		loadPage: (pageIndex) => (pagePromises[pageIndex] ??= storePage(pageIndex)),
	};
}
