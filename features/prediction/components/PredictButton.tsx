import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";

export function PredictButton(): ReactElement {
	const { t } = useTranslation("prediction");
	const settingsStore = useSettingsStore();
	const isVisible = useSettings((settings) => settings.isPredictorVisible);
	return (
		<ToolbarButton
			icon="lightbulb-on-outline"
			label={t("toggle")}
			isActive={isVisible}
			isPanelToggle
			onPress={() => settingsStore.setState({ isPredictorVisible: !isVisible })}
		/>
	);
}
