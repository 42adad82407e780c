import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type MenuAction, MenuSheet } from "@/ui/molecules/MenuSheet";
import { useCellName } from "../hooks/useCellName";
import type { WorkspaceExport } from "../hooks/useWorkspaceExport";
import type { MapCell } from "../model/mindMap";

interface SendSheetProps {
	selectedCell: MapCell | undefined;
	workspaceExport: WorkspaceExport;
	isVisible: boolean;
	onClose(): void;
}

export function SendSheet({ selectedCell, workspaceExport, ...sheetProps }: SendSheetProps): ReactElement {
	const { t } = useTranslation("workspace");
	const getCellName = useCellName();
	const actions: MenuAction[] = [
		{
			icon: "sitemap-outline",
			label: t("send.wholeMap"),
			description: t("send.wholeMapDescription"),
			onPress: workspaceExport.sendMap,
		},
	];
	if (selectedCell)
		actions.push({
			icon: "source-branch",
			label: t("send.branch"),
			description: getCellName(selectedCell),
			onPress: () => workspaceExport.sendBranch(selectedCell.id),
		});
	return <MenuSheet {...sheetProps} title={t("send.title")} actions={actions} />;
}
