import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Toolbar } from "@/ui/molecules/Toolbar";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";

export type ToolSheet = "voice" | "picture" | "send";

interface WorkspaceToolbarProps {
	hasCells: boolean;
	isOutline: boolean;
	onAddText(): void;
	onToggleOutline(): void;
	onOpenSheet(sheet: ToolSheet): void;
}

export function WorkspaceToolbar({
	hasCells,
	isOutline,
	onAddText,
	onToggleOutline,
	onOpenSheet,
}: WorkspaceToolbarProps): ReactElement {
	const { t } = useTranslation("workspace");
	return (
		<Toolbar label={t("toolbar.label")}>
			<ToolbarButton icon="format-text" label={t("toolbar.text")} onPress={onAddText} />
			<ToolbarButton icon="waveform" label={t("toolbar.voice")} onPress={() => onOpenSheet("voice")} />
			<ToolbarButton
				icon="image-outline"
				label={t("toolbar.picture")}
				onPress={() => onOpenSheet("picture")}
			/>
			{hasCells && (
				<>
					<ToolbarButton
						icon="format-list-bulleted"
						label={t("toolbar.outline")}
						isActive={isOutline}
						isPanelToggle
						onPress={onToggleOutline}
					/>
					<ToolbarButton
						icon="file-send-outline"
						label={t("toolbar.toDocument")}
						onPress={() => onOpenSheet("send")}
					/>
				</>
			)}
		</Toolbar>
	);
}
