import { render } from "@testing-library/react-native";
import { createPlainBody } from "@/shared/text/richText";
import { FakeEditorPage } from "@/test/fakes/FakeEditorPage";
import { CopiedTextsProvider } from "../components/CopiedTextsProvider";
import { EditorController } from "../services/EditorController";
import { useCopiedTexts } from "./useCopiedTexts";

function EditorProbe({ editor }) {
	useCopiedTexts(editor);
	return null;
}

function createEditor(contentId) {
	const editor = new EditorController({ contentId, body: createPlainBody("") });
	const page = new FakeEditorPage();
	editor.hostRef.current = page.handle;
	page.onMessage = editor.receiveMessage;
	page.sendEvent({ type: "ready" });
	return { page, element: <EditorProbe key={contentId} editor={editor} /> };
}

test("an open editor accepts text cut in another", () => {
	const [script, answer] = ["script", "answer"].map(createEditor);
	render(<CopiedTextsProvider>{[script.element, answer.element]}</CopiedTextsProvider>);
	answer.page.sendEvent({ type: "textCopied", text: "lava" });
	expect(script.page.getLastCommand("allowPaste").texts).toEqual(["lava"]);
});

test("an editor accepts text cut in one that closed before it opened", () => {
	const [first, second] = ["first", "second"].map(createEditor);
	const { rerender } = render(<CopiedTextsProvider>{first.element}</CopiedTextsProvider>);
	first.page.sendEvent({ type: "textCopied", text: "lava" });
	rerender(<CopiedTextsProvider>{second.element}</CopiedTextsProvider>);
	expect(second.page.getLastCommand("allowPaste").texts).toEqual(["lava"]);
});
