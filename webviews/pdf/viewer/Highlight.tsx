import { type ReactElement, useLayoutEffect, useState } from "react";
import type { Sentence } from "@/shared/pdf/messages";
import { findParagraphElement, pageElements, scroller } from "./elements";
import { ensureRectVisible } from "./scrollToRect";
import { getTextRects, uniteRects } from "./textRects";
import { usePageState, useViewerState } from "./viewerStore";

// Following the speech pauses for this long after the listener scrolls.
const FOLLOW_DELAY_MS = 2000;

let lastManualScrollTime = -Infinity;
for (const type of ["touchmove", "wheel"])
	scroller.addEventListener(
		type,
		() => {
			lastManualScrollTime = performance.now();
		},
		{ passive: true },
	);

interface Mark {
	className: string;
	style: { left: number; top: number; width: number; height: number };
}

/** Marks the spoken sentence and word on their page, and keeps them in view. */
export function Highlight({ sentence }: { sentence: Sentence }): ReactElement {
	const { word, zoom, appearance } = useViewerState();
	const viewportWidth = usePageState((state) => state.viewportWidth);
	const [marks, setMarks] = useState<Mark[]>([]);

	// biome-ignore lint/correctness/useExhaustiveDependencies: zoom, appearance and viewportWidth move the text.
	useLayoutEffect(() => {
		const paragraph = findParagraphElement(sentence);
		const origin = pageElements[sentence.pageIndex]?.getBoundingClientRect();
		if (!paragraph || !origin) return;
		const createMarks = (className: string, rects: DOMRect[]): Mark[] =>
			rects.map(({ left, top, width, height }) => ({
				className,
				style: { left: left - origin.left, top: top - origin.top, width, height },
			}));
		const sentenceRects = getTextRects(paragraph, sentence);
		const wordRects = word
			? getTextRects(paragraph, { start: sentence.start + word.start, end: sentence.start + word.end })
			: [];
		setMarks([...createMarks("spoken-sentence", sentenceRects), ...createMarks("spoken-word", wordRects)]);
		const followedRects = word ? wordRects : sentenceRects;
		if (followedRects.length > 0 && performance.now() - lastManualScrollTime > FOLLOW_DELAY_MS)
			ensureRectVisible(uniteRects(followedRects));
	}, [sentence, word, zoom, appearance, viewportWidth]);

	return (
		<div className="highlight">
			{Array.from(marks.entries(), ([index, mark]) => (
				<div key={index} {...mark} />
			))}
		</div>
	);
}
