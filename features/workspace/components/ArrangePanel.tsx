import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { IconButton } from "@/ui/atoms/IconButton";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { applyDragOffset, type DragKind } from "../model/cellDrag";
import { type MapCell, setCellFrame } from "../model/mindMap";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";
import { styles } from "./DockedPanel.styles";

const STEP_SIZE = 24;
const KINDS = ["move", "resize"] as const;
const STEPS = [
	{ name: "left", offset: { x: -STEP_SIZE, y: 0 }, move: "arrow-left", resize: "arrow-collapse-horizontal" },
	{ name: "right", offset: { x: STEP_SIZE, y: 0 }, move: "arrow-right", resize: "arrow-expand-horizontal" },
	{ name: "up", offset: { x: 0, y: -STEP_SIZE }, move: "arrow-up", resize: "arrow-collapse-vertical" },
	{ name: "down", offset: { x: 0, y: STEP_SIZE }, move: "arrow-down", resize: "arrow-expand-vertical" },
] as const;

/** Moves and resizes the selected cell by taps, for writers who cannot drag. */
export function ArrangePanel({ cell, editor }: { cell: MapCell; editor: WorkspaceEditor }): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	const [kind, setKind] = useState<DragKind>("move");
	return (
		<View style={styles.panel}>
			<View style={styles.row}>
				<SegmentedControl
					label={t("actions.arrange")}
					options={KINDS.map((value) => ({ value, label: t(`arrange.${value}`) }))}
					value={kind}
					onChange={setKind}
					style={styles.flexible}
				/>
				<Button variant="secondary" label={t("common:done")} onPress={() => editor.setMode("select")} />
			</View>
			<View style={styles.row}>
				{STEPS.map((step) => (
					<IconButton
						key={step.name}
						icon={step[kind]}
						variant="raised"
						size={48}
						label={t(`arrange.steps.${kind}.${step.name}`)}
						onPress={() =>
							editor.applyEdit((map) => setCellFrame(map, cell.id, applyDragOffset(cell, kind, step.offset)))
						}
						style={styles.flexible}
					/>
				))}
			</View>
		</View>
	);
}
