import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { ColourSchemeContext } from "@/ui/theme/theme";
import type { OutlineRow } from "../model/outline";
import { findDestination, type OutlineMove } from "../model/outlineMoves";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";
import { styles } from "./OutlineActions.styles";

interface OutlineActionsProps {
	rows: readonly OutlineRow[];
	selectedRow: OutlineRow;
	editor: WorkspaceEditor;
}

const MOVES: { move: OutlineMove; icon: IconName }[] = [
	{ move: "up", icon: "arrow-up" },
	{ move: "down", icon: "arrow-down" },
	{ move: "outdent", icon: "format-indent-decrease" },
	{ move: "indent", icon: "format-indent-increase" },
];

export function OutlineActions({ rows, selectedRow, editor }: OutlineActionsProps): ReactElement {
	const { t } = useTranslation("workspace");
	return (
		<ColourSchemeContext value="dark">
			<View role="toolbar" aria-label={t("actions.label")} style={styles.bar}>
				<IconButton icon="pencil-outline" label={t("actions.edit")} onPress={() => editor.setMode("edit")} />
				<IconButton icon="plus" label={t("actions.addChild")} onPress={() => editor.addTextCell()} />
				{MOVES.map(({ move, icon }) => (
					<IconButton
						key={move}
						icon={icon}
						label={t(`outline.moves.${move}`)}
						isDisabled={!findDestination(rows, selectedRow, move)}
						onPress={() => editor.moveRow(selectedRow.cell.id, move)}
					/>
				))}
				<IconButton icon="dots-horizontal" label={t("actions.more")} onPress={() => editor.setMode("menu")} />
			</View>
		</ColourSchemeContext>
	);
}
