import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { IconButton } from "@/ui/atoms/IconButton";
import { type MenuAction, MenuSheet } from "@/ui/molecules/MenuSheet";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import type { OpenWorkspace } from "../hooks/useWorkspace";

interface WorkspaceHeaderProps {
	workspace: OpenWorkspace;
	onBack(): void;
	onCreateBar(): void;
}

export function WorkspaceHeader({ workspace, onBack, onCreateBar }: WorkspaceHeaderProps): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	const { editor, storage, autosave } = workspace;
	const state = useStore(editor.store);
	const saveStatus = useStore(autosave.statusStore);
	const [openSheet, setOpenSheet] = useState<"menu" | "rename" | null>(null);
	const title = storage.getTitle(state);
	const isBlank = state.history.present.cells.length === 0 && state.customTitle === null;

	const actions: MenuAction[] = [
		{ icon: "pencil-outline", label: t("common:rename"), onPress: () => setOpenSheet("rename") },
	];
	if (state.map.cells.some((cell) => cell.text))
		actions.push({
			icon: "view-grid-outline",
			label: t("bar.action"),
			description: t("bar.description"),
			onPress: onCreateBar,
		});

	return (
		<>
			<ScreenHeader
				title={title}
				subtitle={t(`status.${isBlank ? "new" : saveStatus}`)}
				subtitleTone={saveStatus === "failed" ? "danger" : undefined}
				onBack={onBack}
				onRename={() => setOpenSheet("rename")}
			>
				<IconButton
					icon="undo"
					label={t("undo")}
					isDisabled={state.history.past.length === 0}
					onPress={() => editor.undoEdit()}
				/>
				<IconButton
					icon="redo"
					label={t("redo")}
					isDisabled={state.history.future.length === 0}
					onPress={() => editor.redoEdit()}
				/>
				<IconButton icon="dots-vertical" label={t("options")} onPress={() => setOpenSheet("menu")} />
			</ScreenHeader>
			<SaveFailureNotice autosave={autosave} />
			<MenuSheet
				isVisible={openSheet === "menu"}
				caption={t("common:items.types.workspace")}
				title={title}
				actions={actions}
				onClose={() => setOpenSheet(null)}
			/>
			<TextPromptSheet
				isVisible={openSheet === "rename"}
				title={t("renameTitle")}
				label={t("titleLabel")}
				initialValue={title}
				maxLength={MAX_TITLE_LENGTHS.workspace}
				onSubmit={(newTitle) => editor.setTitle(newTitle)}
				onClose={() => setOpenSheet(null)}
			/>
		</>
	);
}
