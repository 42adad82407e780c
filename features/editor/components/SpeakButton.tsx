import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import type { ReadBack } from "../services/ReadBack";

export function SpeakButton({ readBack }: { readBack: ReadBack }): ReactElement {
	const { t } = useTranslation("editor");
	const isReading = useStore(readBack.isReadingStore);
	return isReading ? (
		<ToolbarButton icon="stop" label={t("toolbar.stop")} isActive onPress={() => readBack.stop()} />
	) : (
		<ToolbarButton icon="volume-high" label={t("toolbar.speak")} onPress={() => readBack.startReading()} />
	);
}
