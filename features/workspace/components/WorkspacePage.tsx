import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useSettings } from "@/shared/settings/useSettings";
import type { Size } from "@/shared/workspace/model/geometry";
import type { CellCommands } from "../hooks/useCellCommands";
import { Canvas } from "./Canvas";
import { EmptyCanvas } from "./EmptyCanvas";
import { OutlineView } from "./OutlineView";
import { useStyles } from "./WorkspacePage.styles";

/** The page, in the writer's colours, with the map, its outline or the empty state. */
export function WorkspacePage({
	commands,
	isOutline,
}: {
	commands: CellCommands;
	isOutline: boolean;
}): ReactElement {
	const styles = useStyles();
	const bgColour = useSettings((settings) => settings.bgColour);
	const isEmpty = useStore(commands.editor.store, (state) => state.map.cells.length === 0);
	const [size, setSize] = useState<Size | null>(null);

	function renderContent(): ReactElement | null {
		if (isEmpty) return <EmptyCanvas onAddIdea={() => commands.editor.addTextCell()} />;
		if (!size) return null;
		return isOutline ? (
			<OutlineView commands={commands} height={size.h} />
		) : (
			<Canvas commands={commands} screenSize={size} />
		);
	}

	return (
		<View
			testID="workspace-page"
			onLayout={({ nativeEvent: { layout } }) => {
				// A screen that another one covers can report an empty layout.
				if (layout.width > 0) setSize({ w: layout.width, h: layout.height });
			}}
			style={[styles.page, { backgroundColor: bgColour }]}
		>
			{renderContent()}
		</View>
	);
}
