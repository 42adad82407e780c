import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { useSettings } from "@/shared/settings/useSettings";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import type { TextTarget } from "@/shared/text/TextTarget";
import { IconButton } from "@/ui/atoms/IconButton";
import { Notice } from "@/ui/molecules/Notice";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { useCellTextTarget } from "../hooks/useCellTextTarget";
import { MAX_CELL_TEXT_LENGTH, type MapCell } from "../model/mindMap";
import type { WorkspaceEditor } from "../services/WorkspaceEditor";
import { PLACEHOLDER_COLOUR, styles } from "./CellEditor.styles";

interface CellEditorProps {
	cell: MapCell;
	editor: WorkspaceEditor;
	renderWritingSupport(target: TextTarget): ReactNode;
}

const MAX_FONT_SIZE = 28;
const MAX_HEIGHT_RATIO = 0.16;

/** Edits the selected cell's text at a readable size, docked above the keyboard. */
export function CellEditor({ cell, editor, renderWritingSupport }: CellEditorProps): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	const speech = useSpeech();
	const font = useWriterFont();
	const fontSize = useSettings((settings) => Math.min(settings.fontSize, MAX_FONT_SIZE));
	const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
	const { target, finishEditing } = useCellTextTarget(editor, cell.text ?? "");
	const { text, pendingSelection, isFull } = useStore(target.store);
	return (
		<View style={styles.container}>
			<View style={styles.panel}>
				{isFull && <Notice isError message={t("cell.full", { maxLength: MAX_CELL_TEXT_LENGTH })} />}
				<View style={styles.row}>
					<TextInput
						aria-label={t("cell.inputLabel")}
						placeholder={t(`cell.placeholders.${cell.kind}`)}
						placeholderTextColor={PLACEHOLDER_COLOUR}
						value={text}
						selection={pendingSelection}
						onChangeText={(newText) => target.handleTextChange(newText)}
						onSelectionChange={(event) => target.handleSelectionChange(event.nativeEvent.selection)}
						maxLength={MAX_CELL_TEXT_LENGTH}
						maxFontSizeMultiplier={1.5}
						cursorColor={ON_TILE_COLOUR}
						autoCorrect={false}
						autoFocus
						multiline
						disableFullscreenUI
						style={[
							styles.input,
							{ fontFamily: font.regularFamily, fontSize, maxHeight, backgroundColor: cell.colour },
						]}
					/>
					<IconButton
						icon="volume-high"
						variant="raised"
						label={t("actions.speak")}
						isDisabled={text.trim() === ""}
						onPress={() => speech.speakNow({ text })}
					/>
					<IconButton icon="check" variant="accent" label={t("common:done")} onPress={finishEditing} />
				</View>
			</View>
			{renderWritingSupport(target)}
		</View>
	);
}
