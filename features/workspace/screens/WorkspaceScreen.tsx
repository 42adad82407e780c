import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { useBackButton } from "@/platform/useBackButton";
import type { RecorderProps } from "@/shared/audio/recording";
import type { TextTarget } from "@/shared/text/TextTarget";
import { Screen } from "@/ui/molecules/Screen";
import { ArrangePanel } from "../components/ArrangePanel";
import { CellEditor } from "../components/CellEditor";
import { CellSheets } from "../components/CellSheets";
import { LinkPrompt } from "../components/LinkPrompt";
import { PictureSheets } from "../components/PictureSheets";
import { SendSheet } from "../components/SendSheet";
import { WorkspaceHeader } from "../components/WorkspaceHeader";
import { WorkspacePage } from "../components/WorkspacePage";
import { type ToolSheet, WorkspaceToolbar } from "../components/WorkspaceToolbar";
import { useCellCommands } from "../hooks/useCellCommands";
import { useWorkspace } from "../hooks/useWorkspace";
import { type ExportNavigation, useWorkspaceExport } from "../hooks/useWorkspaceExport";
import { findCell } from "../model/mindMap";

interface WorkspaceScreenProps extends ExportNavigation {
	/** Undefined starts a new workspace. */
	workspaceId: string | undefined;
	onBack(): void;
	/** Tools that dock between a cell's text and the keyboard. */
	renderWritingSupport(target: TextTarget): ReactNode;
	renderRecorder(props: RecorderProps): ReactNode;
}

export function WorkspaceScreen({
	workspaceId,
	onBack,
	renderWritingSupport,
	renderRecorder,
	...exportNavigation
}: WorkspaceScreenProps): ReactElement {
	const workspace = useWorkspace(workspaceId);
	const { editor, storage } = workspace;
	const commands = useCellCommands(editor);
	const workspaceExport = useWorkspaceExport(workspace, exportNavigation);
	const { map, selectedCellId, mode } = useStore(editor.store);
	const selectedCell = findCell(map, selectedCellId);
	const [isOutline, setIsOutline] = useState(false);
	const [openSheet, setOpenSheet] = useState<ToolSheet | null>(null);
	const closeSheet = (): void => setOpenSheet(null);
	useBackButton(useIsFocused() && mode !== "select", () => editor.setMode("select"));

	function renderDockedPanel(): ReactElement {
		if (selectedCell && mode === "edit")
			return (
				<CellEditor
					key={selectedCell.id}
					cell={selectedCell}
					editor={editor}
					renderWritingSupport={renderWritingSupport}
				/>
			);
		if (selectedCell && mode === "arrange") return <ArrangePanel cell={selectedCell} editor={editor} />;
		if (mode === "link") return <LinkPrompt onCancel={() => editor.setMode("select")} />;
		return (
			<WorkspaceToolbar
				hasCells={map.cells.length > 0}
				isOutline={isOutline}
				onAddText={() => editor.addTextCell()}
				onToggleOutline={() => setIsOutline(!isOutline)}
				onOpenSheet={setOpenSheet}
			/>
		);
	}

	return (
		<Screen isFullBleed>
			<WorkspaceHeader workspace={workspace} onBack={onBack} onCreateBar={workspaceExport.createBar} />
			<WorkspacePage commands={commands} isOutline={isOutline} />
			{renderDockedPanel()}
			{selectedCell && (
				<CellSheets
					cell={selectedCell}
					commands={commands}
					isOutline={isOutline}
					onSendBranch={workspaceExport.sendBranch}
				/>
			)}
			<PictureSheets workspace={workspace} isVisible={openSheet === "picture"} onClose={closeSheet} />
			<SendSheet
				selectedCell={selectedCell}
				workspaceExport={workspaceExport}
				isVisible={openSheet === "send"}
				onClose={closeSheet}
			/>
			{renderRecorder({
				isVisible: openSheet === "voice",
				onClose: closeSheet,
				onAccept: async (recording) => editor.addVoiceCell(await storage.storeRecording(recording)),
			})}
		</Screen>
	);
}
