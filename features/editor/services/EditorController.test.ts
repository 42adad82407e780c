import { createPlainBody, getPlainText } from "@/shared/text/richText";
import { FakeEditorPage } from "@/test/fakes/FakeEditorPage";
import { EditorController, FLUSH_TIMEOUT_MS } from "./EditorController";

function createEditor(text = "Rock") {
	const page = new FakeEditorPage();
	const editor = new EditorController({ contentId: "first", body: createPlainBody(text) });
	editor.hostRef.current = page.handle;
	page.onMessage = editor.receiveMessage;
	page.sendEvent({ type: "ready" });
	return { page, editor };
}

function restartPage(page) {
	page.commands.length = 0;
	page.sendEvent({ type: "ready" });
}

afterEach(() => jest.useRealTimers());

describe("EditorController", () => {
	it("gives a restarted page the latest body, not the initial one", () => {
		const { page } = createEditor("Rock");
		page.editText("Rock melts.");
		page.sendContent();
		restartPage(page);
		expect(getPlainText(page.getLastCommand("load").body)).toBe("Rock melts.");
	});

	it("gives a restarted page the edit that followed the last body", () => {
		const { page } = createEditor("Rock");
		const blocks = [{ type: "paragraph", content: [{ type: "text", text: "Rock melts" }] }];
		page.sendEvent({
			type: "unsentEdit",
			contentId: page.getLastCommand("load").contentId,
			edit: { startIndex: 0, endIndex: 1, blocks },
		});
		restartPage(page);
		expect(getPlainText(page.getLastCommand("load").body)).toBe("Rock melts");
	});

	it("gives a restarted page its settings before its body", () => {
		const { page, editor } = createEditor();
		editor.applyPageSetting({ type: "setRestrictions", restrictions: { isPasteRestricted: true } });
		restartPage(page);
		expect(page.commands.map((command) => command.type)).toEqual(["setRestrictions", "load"]);
	});

	it("returns unsent edits from a flush", async () => {
		const { page, editor } = createEditor();
		page.editText("Rock melts.");
		expect(getPlainText(await editor.flush())).toBe("Rock melts.");
	});

	it("returns the last body when the page does not answer a flush", async () => {
		jest.useFakeTimers();
		const { page, editor } = createEditor("Rock");
		page.isResponsive = false;
		const bodyPromise = editor.flush();
		jest.advanceTimersByTime(FLUSH_TIMEOUT_MS);
		expect(getPlainText(await bodyPromise)).toBe("Rock");
	});

	it("does not take a late edit of the previous content as its own", () => {
		const { page, editor } = createEditor();
		editor.openContent({ contentId: "second", body: createPlainBody("Ash") });
		page.sendEvent({ type: "content", contentId: "first", body: createPlainBody("Rock melts.") });
		expect(editor.getText()).toBe("Ash");
	});

	it("does not notify for a snapshot with an equal caret context", () => {
		const { page, editor } = createEditor();
		const listener = jest.fn();
		editor.subscribe(listener);
		page.sendEvent({ type: "snapshot", snapshot: { caretContext: editor.getCaretContext(), canUndo: true } });
		expect(listener).not.toHaveBeenCalled();
	});
});
