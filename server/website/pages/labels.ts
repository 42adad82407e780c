import type { AgeBand, LibraryItemType } from "../../../api/contract/library";

export const TYPE_LABELS: Record<LibraryItemType, string> = {
	vocabbar: "Vocabulary bar",
	workspace: "Workspace",
};

export const AGE_BAND_LABELS: Record<AgeBand, string> = {
	"11-14": "11–14",
	"14-16": "14–16",
	"16-18": "16–18",
	adult: "Adult",
};

export function formatCount(count: number, noun: string): string {
	return `${count.toLocaleString("en-GB")} ${noun}${count === 1 ? "" : "s"}`;
}
