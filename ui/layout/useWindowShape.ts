import { useWindowDimensions } from "react-native";
import { WIDE_LAYOUT_MIN_WIDTH } from "../tokens/layout";

const MIN_REGULAR_HEIGHT = 500;

/** A phone is "narrow" in portrait and "short" in landscape. A tablet is "wide". */
export function useWindowShape(): "narrow" | "short" | "wide" {
	const { width, height } = useWindowDimensions();
	if (height < MIN_REGULAR_HEIGHT && width > height) return "short";
	return width >= WIDE_LAYOUT_MIN_WIDTH ? "wide" : "narrow";
}
