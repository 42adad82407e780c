import { useNavigation } from "@react-navigation/native";
import { useScreenBackButton } from "@/shared/navigation/useScreenBackButton";
import type { EditorController } from "../services/EditorController";

/** Returns a function that collects the last edits and then leaves the screen. Android's Back button calls it too. */
export function useEditorExit(editor: EditorController): () => Promise<void> {
	const navigation = useNavigation();

	async function exitScreen(): Promise<void> {
		editor.blur();
		await editor.flush();
		// A second press during the flush must not close the screen below.
		if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
	}

	useScreenBackButton(exitScreen);
	return exitScreen;
}
