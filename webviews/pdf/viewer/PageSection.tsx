import { type CSSProperties, memo, type ReactElement, useEffect, useMemo } from "react";
import { locateFields } from "../model/locateFields";
import type { PageContent } from "../model/pageContent";
import { FieldFrame } from "./FieldFrame";
import { Highlight } from "./Highlight";
import { PageCanvas } from "./PageCanvas";
import { TextLayer } from "./TextLayer";
import { TextPage } from "./TextPage";
import { filterBoxes, usePageState, useViewerState, type ViewerSource } from "./viewerStore";

function PdfPageContent({ page, pageIndex }: { page: PageContent; pageIndex: number }): ReactElement {
	const viewMode = useViewerState((state) => state.viewMode);
	const answerBoxes = useViewerState((state) => state.answerBoxes);
	const fields = useMemo(
		() => locateFields(page, filterBoxes(answerBoxes, pageIndex)),
		[page, answerBoxes, pageIndex],
	);
	if (viewMode === "text") return <TextPage page={page} fields={fields} />;
	// Boxes keep their order in the DOM, because moving an element cancels a drag on it.
	const boxes = answerBoxes.flatMap((box) => fields.find((field) => field.fieldName === box.fieldName) ?? []);
	const frames = [...fields.filter((field) => field.kind !== "box"), ...boxes];
	return (
		<>
			<TextLayer page={page} />
			{Array.from(frames.entries(), ([index, field]) => (
				<FieldFrame key={index} field={field} />
			))}
		</>
	);
}

/** Memoised, because React parses the HTML again on each render. */
const WordFile = memo(({ html }: { html: string }) => (
	// biome-ignore lint/security/noDangerouslySetInnerHtml: the app's renderer escaped the file's text.
	<div className="word-file" dangerouslySetInnerHTML={{ __html: html }} />
));

/** Every page has a section, so that the scroll height is right. Its content exists only when needed. */
export const PageSection = memo(({ source, pageIndex }: { source: ViewerSource; pageIndex: number }) => {
	const isPageView = useViewerState((state) => state.viewMode === "page");
	const label = useViewerState((state) => state.labels.page).replace("{page}", String(pageIndex + 1));
	const sentence = useViewerState((state) =>
		state.sentence?.pageIndex === pageIndex ? state.sentence : null,
	);
	const page = usePageState((state) => state.pages[pageIndex]);
	const isMounted = usePageState((state) => state.mountedPageIndexes.includes(pageIndex));
	const isTarget = usePageState((state) => state.targetPageIndex === pageIndex);
	useEffect(() => {
		if (isMounted) void source.loadPage(pageIndex);
	}, [isMounted, source, pageIndex]);

	const { content } = source;
	const { width, height } = page ?? source.defaultPageSize;
	const hasContent = page && (!isPageView || isMounted || isTarget || sentence);
	return (
		<section
			aria-label={label}
			data-page={pageIndex}
			style={{ "--width": width, "--height": height } as CSSProperties}
		>
			{!isPageView && source.pageCount > 1 && <header>{label}</header>}
			{"pdf" in content && isPageView && isMounted && <PageCanvas pdf={content.pdf} pageIndex={pageIndex} />}
			{"pdf" in content && hasContent && <PdfPageContent page={page} pageIndex={pageIndex} />}
			{"html" in content && <WordFile html={content.html} />}
			{page && sentence && <Highlight key={String(isPageView)} sentence={sentence} />}
		</section>
	);
});
