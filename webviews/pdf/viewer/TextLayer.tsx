import { Fragment, memo, type ReactElement } from "react";
import type { Bounds, PageContent, TextRun } from "../model/pageContent";

// Runs are laid out at one size and then scaled, which keeps them clear of a browser's minimum font size.
const LAYOUT_FONT_SIZE = 40;
const ASCENT = 0.84;

const measuringContext = document.createElement("canvas").getContext("2d") as CanvasRenderingContext2D;

function RunSpan({ run, bounds }: { run: TextRun; bounds: Bounds }): ReactElement {
	const font = `${LAYOUT_FONT_SIZE}px/1 ${run.fontFamily}`;
	measuringContext.font = font;
	const transform = [
		`translate(${-bounds.left}px, ${-bounds.top}px)`,
		`rotate(${run.angle}rad)`,
		`translate(${run.x}px, ${run.y - run.fontSize * ASCENT}px)`,
		`scale(${run.width / (measuringContext.measureText(run.text).width || 1)}, ${run.fontSize / LAYOUT_FONT_SIZE})`,
	].join(" ");
	return <span style={{ font, transform }}>{run.text}</span>;
}

/** Transparent text over the drawn page, for taps, highlights and screen readers. */
export const TextLayer = memo(({ page }: { page: PageContent }) => (
	<div className="text-layer">
		{Array.from(page.paragraphs.entries(), ([paragraphIndex, { bounds, runs }]) => (
			<p
				key={paragraphIndex}
				data-paragraph={paragraphIndex}
				style={{
					left: bounds.left,
					top: bounds.top,
					width: bounds.right - bounds.left,
					height: bounds.bottom - bounds.top,
				}}
			>
				{Array.from(runs.entries(), ([runIndex, run]) => (
					<Fragment key={runIndex}>
						{run.hasSpaceBefore && " "}
						<RunSpan run={run} bounds={bounds} />
					</Fragment>
				))}
			</p>
		))}
	</div>
));
