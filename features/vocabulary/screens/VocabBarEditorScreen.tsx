import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Screen } from "@/ui/molecules/Screen";
import { hideActionToast } from "@/ui/molecules/ToastHost";
import { BarForm } from "../components/editor/BarForm";
import { ListImport } from "../components/import/ListImport";
import { PassageImport } from "../components/import/PassageImport";
import { useBarEditor } from "../hooks/useBarEditor";

type EditorView = { name: "form" } | { name: "list"; initialText: string } | { name: "passage" };

/** The list and passage views replace the form within this route, so that all three edit one draft. */
export function VocabBarEditorScreen({ route }: ScreenProps<"VocabBarEditor">): ReactElement {
	const editor = useBarEditor(route.params.barId, route.params.tabId);
	const [view, setView] = useState<EditorView>({ name: "form" });
	const [typedWord, setTypedWord] = useState("");
	// After leaving, Undo would write this draft over a newer or deleted bar.
	useFocusEffect(useCallback(() => hideActionToast, []));

	function openForm(): void {
		setView({ name: "form" });
	}

	function openList(): void {
		setView({ name: "list", initialText: typedWord });
		setTypedWord("");
	}

	return (
		<Screen>
			{view.name === "form" && (
				<BarForm
					editor={editor}
					typedWord={typedWord}
					onChangeTypedWord={setTypedWord}
					onOpenList={openList}
					onOpenPassage={() => setView({ name: "passage" })}
				/>
			)}
			{view.name === "list" && (
				<ListImport editor={editor} initialText={view.initialText} onClose={openForm} />
			)}
			{view.name === "passage" && <PassageImport editor={editor} onClose={openForm} />}
		</Screen>
	);
}
