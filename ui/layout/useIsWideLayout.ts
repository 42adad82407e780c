import { useWindowDimensions } from "react-native";
import { WIDE_LAYOUT_MIN_WIDTH } from "../tokens/layout";

/** True on a tablet, and on a large phone in landscape. */
export function useIsWideLayout(): boolean {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
