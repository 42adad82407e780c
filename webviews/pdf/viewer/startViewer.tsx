import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import type { AnswerBox, ReadingPosition } from "@/db/schema/worksheets";
import type { ViewerApi } from "@/shared/pdf/messages";
import { app } from "../appConnection";
import { findSentence, listSentences } from "../model/findSentence";
import { placeBox } from "../model/placeBox";
import { pageElements, scroller } from "./elements";
import { describeBox, findAdjacentField, renderQuestionImage } from "./fieldQueries";
import { PageList } from "./PageList";
import { PositionTracker } from "./PositionTracker";
import { enablePinchZoom } from "./pinchZoom";
import { ensureRectVisible } from "./scrollToRect";
import { usePageState, useViewerState, type ViewerSource } from "./viewerStore";

function handleTap(event: MouseEvent, tracker: PositionTracker): void {
	const target = event.target as Element;
	const section = target.closest("section");
	const pageIndex = Number(section?.dataset.page);
	const page = usePageState.getState().pages[pageIndex];
	if (!section || !page || target.closest("button, .field-frame")) return;
	const paragraphIndex = Number(target.closest<HTMLElement>("[data-paragraph]")?.dataset.paragraph);
	const paragraph = page.paragraphs[paragraphIndex];
	const { isPlacingBox, viewMode } = useViewerState.getState();

	if (isPlacingBox && viewMode === "page") {
		const { left, top, width } = section.getBoundingClientRect();
		const scale = page.width / width;
		app.onBoxPlace({
			pageIndex,
			...placeBox(page, (event.clientX - left) * scale, (event.clientY - top) * scale),
		});
	} else if (isPlacingBox && paragraph) {
		app.onBoxPlace({ pageIndex, ...placeBox(page, paragraph.bounds.left, paragraph.bounds.bottom) });
	} else if (paragraph) {
		void tracker.setPosition({ pageIndex, paragraphIndex, characterOffset: 0 });
		const [sentence] = listSentences(paragraph.text, pageIndex, paragraphIndex);
		if (sentence) app.onParagraphTap(sentence);
	}
}

async function revealField({ pageIndex, fieldName }: AnswerBox, tracker: PositionTracker): Promise<void> {
	await tracker.renderOverlays(pageIndex);
	const element = pageElements[pageIndex]?.querySelector(`[data-field="${CSS.escape(fieldName)}"]`);
	if (element) ensureRectVisible(element.getBoundingClientRect());
}

/** Shows `source` at `position`, and returns the functions that act on it. A page shows one file in its lifetime. */
export function startViewer(source: ViewerSource, position: ReadingPosition): ViewerApi {
	const tracker = new PositionTracker(source, position, app.onLocationChange);
	flushSync(() => createRoot(scroller).render(<PageList source={source} />));
	void tracker.revealPosition();
	tracker.observeViewport();
	enablePinchZoom(app.onZoomChange);
	scroller.addEventListener("click", (event) => handleTap(event, tracker));
	useViewerState.subscribe(({ viewMode, sentence }, previous) => {
		// React renders the other view before the next frame.
		if (viewMode !== previous.viewMode) requestAnimationFrame(() => tracker.revealPosition());
		if (sentence && sentence !== previous.sentence) {
			const { pageIndex, paragraphIndex, start } = sentence;
			void tracker.setPosition({ pageIndex, paragraphIndex, characterOffset: start });
		}
	});
	return {
		revealPosition: (nextPosition) => tracker.revealPosition(nextPosition),
		revealField: (field) => revealField(field, tracker),
		findSentence: (startPosition, direction) => findSentence(source, startPosition, direction),
		findAdjacentField: (field, direction) => findAdjacentField(source, field, direction),
		describeBox: (box) => describeBox(source, box),
		renderQuestionImage: (field) => renderQuestionImage(source, field),
	};
}
