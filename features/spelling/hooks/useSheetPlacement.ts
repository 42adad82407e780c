import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import { useWindowDimensions, type View } from "react-native";
import { clampNumber } from "@/shared/math/clampNumber";
import { useSettings } from "@/shared/settings/useSettings";
import { SPACING } from "@/ui/tokens/layout";
import type { SpellingEditor } from "../model/SpellingEditor";

interface SheetPlacement {
	/** For a view that fills the page, with `measurePage` as its `onLayout`. */
	pageRef: RefObject<View | null>;
	measurePage(): void;
	maxHeight: number;
}

/** From the header, one correction and the buttons, up to six corrections and More words. */
const SHEET_HEIGHT_RANGE = { min: 250, max: 644 };

/** Limits the sheet so that a line of the page stays above it, and has the page scroll the word into that space. */
export function useSheetPlacement(editor: SpellingEditor, isSheetOpen: boolean): SheetPlacement {
	const { width, height } = useWindowDimensions();
	const lineHeight = useSettings((settings) => settings.fontSize * settings.lineSpacing);
	const pageRef = useRef<View>(null);
	const [pageTop, setPageTop] = useState(0);
	const availableHeight = height - pageTop - lineHeight - SPACING.xl;
	const maxHeight = clampNumber(availableHeight, SHEET_HEIGHT_RANGE.min, SHEET_HEIGHT_RANGE.max);
	const sheetTop = height - maxHeight - pageTop;

	const measurePage = useCallback(
		() => pageRef.current?.measureInWindow((_left, top) => setPageTop(top)),
		[],
	);

	useEffect(() => {
		if (!isSheetOpen) return;
		// The page can move without a layout event, which reports only changes within its parent.
		measurePage();
		editor.setObstruction("corrections", { x: 0, y: sheetTop, w: width, h: height });
		return () => editor.setObstruction("corrections", null);
	}, [editor, isSheetOpen, sheetTop, width, height, measurePage]);

	return { pageRef, measurePage, maxHeight };
}
