import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { truncateText } from "@/shared/text/truncateText";
import type { MapCell } from "./mindMap";

/** Returns the first text in `cells` as a title. */
export function deriveTitle(cells: readonly MapCell[]): string | undefined {
	const text = cells.find((cell) => cell.text)?.text;
	return text ? truncateText(text.replace(/\s+/g, " "), MAX_TITLE_LENGTHS.workspace) : undefined;
}
