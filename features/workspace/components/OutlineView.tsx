import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { FlatList } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";
import type { CellCommands } from "../hooks/useCellCommands";
import { buildOutline, type OutlineRow } from "../model/outline";
import { OutlineActions } from "./OutlineActions";
import { OutlineItem } from "./OutlineItem";
import { styles } from "./OutlineView.styles";

/** The map as an ordered list. The row being edited is kept above the keyboard. */
export function OutlineView({ commands, height }: { commands: CellCommands; height: number }): ReactElement {
	const { map, selectedCellId, mode } = useStore(commands.editor.store);
	const isMotionReduced = useReducedMotion();
	const listRef = useRef<FlatList<OutlineRow>>(null);
	const rows = useMemo(() => buildOutline(map), [map]);
	const editedIndex = mode === "edit" ? rows.findIndex((row) => row.cell.id === selectedCellId) : -1;
	useEffect(() => {
		if (editedIndex >= 0 && height > 0)
			listRef.current?.scrollToIndex({ index: editedIndex, viewPosition: 0.5, animated: !isMotionReduced });
	}, [editedIndex, height, isMotionReduced]);

	return (
		<FlatList
			ref={listRef}
			data={rows}
			keyExtractor={(row) => row.cell.id}
			initialNumToRender={16}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			onScrollToIndexFailed={({ index, averageItemLength }) =>
				listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
			}
			renderItem={({ item: row }) => {
				const isSelected = row.cell.id === selectedCellId;
				return (
					<>
						<OutlineItem cell={row.cell} depth={row.depth} isSelected={isSelected} commands={commands} />
						{isSelected && mode !== "edit" && (
							<OutlineActions rows={rows} selectedRow={row} editor={commands.editor} />
						)}
					</>
				);
			}}
		/>
	);
}
