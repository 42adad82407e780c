import type { AnswerField } from "@/shared/pdf/messages";

/** In points from the top left corner of the displayed page. */
export interface Bounds {
	left: number;
	top: number;
	right: number;
	bottom: number;
}

/** Text drawn in one font along one baseline. */
export interface TextRun {
	text: string;
	/** The start of the baseline, in points, on axes rotated by `angle`: x runs along the text and y down the lines. */
	x: number;
	y: number;
	/** Clockwise, in radians. */
	angle: number;
	width: number;
	fontSize: number;
	/** A generic CSS family with similar letter widths. */
	fontFamily: string;
	hasSpaceBefore: boolean;
	/** The structure element that holds the run, in a tagged PDF. */
	block?: { isHeading: boolean };
	/** The Figure or Formula element that holds the run. Only its identity matters. */
	figure?: object;
}

export interface Paragraph {
	/** The concatenation of `runs`, with a space wherever `hasSpaceBefore` is set. */
	text: string;
	/** A "marginal" paragraph is a running header, footer or page number. Continuous reading skips it. */
	role: "body" | "heading" | "marginal";
	bounds: Bounds;
	runs: TextRun[];
}

export interface PageSize {
	width: number;
	height: number;
}

export interface PageContent extends PageSize {
	paragraphs: Paragraph[];
	/** Each `question` is only the field's tooltip, until `locateFields` finds the nearby text. */
	fields: AnswerField[];
}
