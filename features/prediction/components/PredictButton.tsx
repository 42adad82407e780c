import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";

interface PredictButtonProps {
	/** True while another panel has the predictor's space. */
	isDisplaced?: boolean;
	/** Closes that panel. */
	onRestore?(): void;
}

export function PredictButton({ isDisplaced, onRestore }: PredictButtonProps): ReactElement {
	const { t } = useTranslation("prediction");
	const settingsStore = useSettingsStore();
	const isVisible = useSettings((settings) => settings.isPredictorVisible) && !isDisplaced;

	function togglePredictor(): void {
		settingsStore.setState({ isPredictorVisible: !isVisible });
		if (isDisplaced) onRestore?.();
	}

	return (
		<ToolbarButton
			icon="lightbulb-on-outline"
			label={t("toggle")}
			isActive={isVisible}
			isPanelToggle
			onPress={togglePredictor}
		/>
	);
}
