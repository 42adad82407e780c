import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import type { BarDock } from "../../hooks/useBarDock";

export function WordsButton({ dock }: { dock: BarDock }): ReactElement {
	const { t } = useTranslation("vocabulary");
	return (
		<ToolbarButton
			icon={ITEM_APPEARANCES.vocabBar.icon}
			label={t("panel.toggle")}
			isActive={dock.isVisible}
			isPanelToggle
			onPress={dock.togglePanel}
		/>
	);
}
