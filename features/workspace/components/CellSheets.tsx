import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { truncateText } from "@/shared/text/truncateText";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { ListRow } from "@/ui/molecules/ListRow";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";
import { TileColourPicker } from "@/ui/molecules/TileColourPicker";
import type { CellCommands } from "../hooks/useCellCommands";
import { useCellName } from "../hooks/useCellName";
import { listNeighbours, type MapCell, removeCell, updateCell } from "../model/mindMap";

interface CellSheetsProps {
	cell: MapCell;
	commands: CellCommands;
	isOutline: boolean;
	onSendBranch(cellId: string): void;
}

const MAX_NAME_LENGTH = 60;

/** The selected cell's menu, and the Unlock prompt that a long press opens. */
export function CellSheets({ cell, commands, isOutline, onSendBranch }: CellSheetsProps): ReactElement {
	const { t } = useTranslation("workspace");
	const { editor } = commands;
	const { map, mode } = useStore(editor.store);
	const getCellName = useCellName();

	function getShortName(namedCell: MapCell): string {
		const name = getCellName(namedCell);
		return name.length > MAX_NAME_LENGTH ? `${truncateText(name, MAX_NAME_LENGTH)}…` : name;
	}

	function closeSheet(): void {
		editor.setMode("select");
	}

	function sendBranch(): void {
		closeSheet();
		onSendBranch(cell.id);
	}

	function deleteCell(): void {
		void commands.player.stop();
		editor.applyEdit((current) => removeCell(current, cell.id));
	}

	return (
		<>
			<Sheet isVisible={mode === "menu"} title={getShortName(cell)} onClose={closeSheet}>
				<TileColourPicker
					colour={cell.colour}
					onChange={(colour) => editor.applyEdit((current) => updateCell(current, cell.id, { colour }))}
				/>
				<RowGroup isPlain>
					<ListRow
						icon="file-send-outline"
						label={t("actions.sendBranch")}
						accessory={null}
						onPress={sendBranch}
					/>
					{!cell.locked && !isOutline && (
						<ListRow
							icon="cursor-move"
							label={t("actions.arrange")}
							accessory={null}
							onPress={() => editor.setMode("arrange")}
						/>
					)}
					{!cell.locked && (
						<ListRow
							icon="trash-can-outline"
							label={t("actions.delete")}
							isDestructive
							accessory={null}
							onPress={deleteCell}
						/>
					)}
					{listNeighbours(map, cell.id).map((neighbour) => (
						<ListRow
							key={neighbour.id}
							icon="link-variant-off"
							label={t("actions.unlinkFrom", { name: getShortName(neighbour) })}
							accessory={null}
							onPress={() => editor.toggleLinkTo(neighbour.id)}
						/>
					))}
				</RowGroup>
				{cell.locked && <Notice icon="lock-outline" message={t("lock.hint")} />}
			</Sheet>
			<Sheet
				isVisible={mode === "unlock"}
				caption={t("actions.locked")}
				title={getShortName(cell)}
				onClose={closeSheet}
			>
				<AppText tone="textSecondary">{t("lock.explanation")}</AppText>
				<Button
					icon="lock-open-variant-outline"
					label={t("actions.unlock")}
					onPress={() => commands.setLocked(cell, false)}
				/>
			</Sheet>
		</>
	);
}
