import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Button } from "@/ui/atoms/Button";
import { ProgressBar } from "@/ui/atoms/ProgressBar";
import { Sheet } from "@/ui/molecules/Sheet";
import type { Task } from "./task";

interface TaskLabels {
	title: string;
	caption: string;
}

interface ProgressState {
	/** Kept after the task ends, so that the sheet has content while it closes. */
	labels: TaskLabels | null;
	fraction: number;
	/** Belongs to the task that is showing. */
	controller: AbortController | null;
}

// Work that ends sooner shows no sheet.
const SHEET_DELAY_MS = 250;
const MIN_VISIBLE_FRACTION = 0.05;

const useProgressState = create<ProgressState>(() => ({ labels: null, fraction: 0, controller: null }));

/** Runs `runTask` behind a progress sheet. Resolves to null as soon as the user cancels. */
export async function runWithProgress<Result>(
	labels: TaskLabels,
	runTask: (task: Task) => Promise<Result>,
): Promise<Result | null> {
	const controller = new AbortController();
	const updateOwnState = (changes: Partial<ProgressState>): void =>
		useProgressState.setState((state) => (state.controller === controller ? changes : state));
	const sheetTimer = setTimeout(
		() => useProgressState.setState({ labels, fraction: 0, controller }),
		SHEET_DELAY_MS,
	);
	try {
		return await Promise.race([
			new Promise<null>((resolve) => controller.signal.addEventListener("abort", () => resolve(null))),
			runTask({ signal: controller.signal, onProgress: (fraction) => updateOwnState({ fraction }) }),
		]);
	} finally {
		clearTimeout(sheetTimer);
		updateOwnState({ controller: null });
	}
}

export function TaskProgressHost(): ReactElement | null {
	const { t } = useTranslation("common");
	const { labels, fraction, controller } = useProgressState();
	if (!labels) return null;
	const cancelTask = (): void => controller?.abort();
	return (
		<Sheet {...labels} isVisible={controller !== null} onClose={cancelTask}>
			<ProgressBar label={labels.title} fraction={Math.max(fraction, MIN_VISIBLE_FRACTION)} />
			<Button label={t("cancel")} variant="secondary" onPress={cancelTask} />
		</Sheet>
	);
}
