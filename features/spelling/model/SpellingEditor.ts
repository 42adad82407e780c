import type { StoreApi } from "zustand";
import type { AppBridge, Rectangle } from "@/shared/editor/messages";

/** The parts of the editor's controller that spelling uses. */
export interface SpellingEditor {
	bridge: AppBridge;
	store: Omit<StoreApi<{ status: "loading" | "loaded" | "failed" }>, "setState">;
	focus(): void;
	setObstruction(name: string, rectangle: Rectangle | null): void;
}
