import { type DOMAttributes, type PointerEvent, type ReactElement, useEffect, useRef } from "react";
import type { AnswerBox } from "@/db/schema/worksheets";
import { moveBox, resizeBox } from "@/shared/pdf/answers";
import type { AnswerField } from "@/shared/pdf/messages";
import { app } from "../appConnection";
import { pageElements, scroller } from "./elements";
import { FieldButton } from "./FieldButton";
import { useViewerState } from "./viewerStore";

// A pointer that moves less than this is a tap.
const DRAG_THRESHOLD_PX = 6;

interface Drag {
	startX: number;
	startY: number;
	startBox: AnswerBox;
	transformBox: typeof moveBox;
	/** Null until the pointer passes the threshold. */
	currentBox: AnswerBox | null;
}

/** Dragging the box moves it, and dragging its corner handle resizes it. The app hears of the result on release. */
function useBoxDrag(
	{ fieldName, pageIndex, x, y, w, h }: AnswerBox,
	isSelected: boolean,
): DOMAttributes<HTMLElement> {
	const dragRef = useRef<Drag>(null);

	// Despite `touch-action: none`, Chromium follows a fast drag with an invisible fling, and discards the tap that
	// interrupts it. React's touch listeners are passive, so they cannot prevent that.
	useEffect(() => {
		if (!isSelected) return;
		function preventFling(event: TouchEvent): void {
			if (dragRef.current?.currentBox) event.preventDefault();
		}
		scroller.addEventListener("touchmove", preventFling, { passive: false });
		return () => scroller.removeEventListener("touchmove", preventFling);
	}, [isSelected]);

	function startDrag({ clientX, clientY, target }: PointerEvent): void {
		dragRef.current = {
			startX: clientX,
			startY: clientY,
			startBox: { fieldName, pageIndex, x, y, w, h },
			transformBox: (target as Element).matches(".resize-handle") ? resizeBox : moveBox,
			currentBox: null,
		};
	}

	function updateDrag(event: PointerEvent): void {
		const drag = dragRef.current;
		const page = pageElements[pageIndex];
		if (!drag || !page) return;
		const deltaX = event.clientX - drag.startX;
		const deltaY = event.clientY - drag.startY;
		if (!drag.currentBox && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD_PX) return;
		event.currentTarget.setPointerCapture(event.pointerId);
		const box = drag.transformBox(drag.startBox, deltaX / page.offsetWidth, deltaY / page.offsetHeight);
		drag.currentBox = box;
		useViewerState.setState(({ answerBoxes }) => ({
			answerBoxes: answerBoxes.map((other) => (other.fieldName === fieldName ? box : other)),
		}));
	}

	function endDrag(): void {
		if (dragRef.current?.currentBox) app.onBoxChange(dragRef.current.currentBox);
		dragRef.current = null;
	}

	if (!isSelected) return {};
	return {
		onPointerDown: startDrag,
		onPointerMove: updateDrag,
		onPointerUp: endDrag,
		onPointerCancel: endDrag,
	};
}

/** Positions a field on the drawn page. */
export function FieldFrame({ field }: { field: AnswerField }): ReactElement {
	const isSelected = useViewerState((state) => state.selectedBoxName === field.fieldName);
	const dragHandlers = useBoxDrag(field, isSelected);
	const [left, top, width, height] = [field.x, field.y, field.w, field.h].map(
		(fraction) => `${fraction * 100}%`,
	);
	return (
		<div
			className="field-frame"
			data-selected={isSelected}
			style={{ left, top, width, height }}
			{...dragHandlers}
		>
			<FieldButton field={field} />
			{isSelected && <div className="resize-handle" />}
		</div>
	);
}
