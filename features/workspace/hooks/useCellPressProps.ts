import { useTranslation } from "react-i18next";
import type { TouchableProps } from "@/ui/atoms/Touchable";
import type { MapCell } from "../model/mindMap";
import type { CellCommands } from "./useCellCommands";
import { useCellName } from "./useCellName";

/** Returns the touch and screen reader behaviour of a cell, on the canvas or in the outline. */
export function useCellPressProps(
	cell: MapCell,
	isSelected: boolean,
	commands: CellCommands,
): TouchableProps {
	const { t } = useTranslation("workspace");
	const name = useCellName()(cell);
	const lockAction = cell.locked ? "unlock" : "lock";
	return {
		"aria-label": cell.locked ? t("cell.lockedName", { name }) : name,
		"aria-expanded": isSelected,
		accessibilityActions: [{ name: lockAction, label: t(`actions.${lockAction}`) }],
		onAccessibilityAction: ({ nativeEvent }) => {
			if (nativeEvent.actionName === lockAction) commands.setLocked(cell, !cell.locked);
		},
		onPress: () => commands.handlePress(cell),
		onLongPress: () => commands.handleLongPress(cell),
	};
}
