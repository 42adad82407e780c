import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/ui/atoms/IconButton";
import type { EditorController } from "../services/EditorController";

/** Undo and Redo, for a ScreenHeader. */
export function HistoryButtons({ editor }: { editor: EditorController }): ReactElement {
	const { t } = useTranslation("editor");
	const { bridge, store } = editor;
	const canUndo = useStore(store, (state) => state.canUndo);
	const canRedo = useStore(store, (state) => state.canRedo);
	return (
		<>
			<IconButton
				icon="undo"
				label={t("undo")}
				isDisabled={!canUndo}
				onPress={() => bridge.send({ type: "undo" })}
			/>
			<IconButton
				icon="redo"
				label={t("redo")}
				isDisabled={!canRedo}
				onPress={() => bridge.send({ type: "redo" })}
			/>
		</>
	);
}
