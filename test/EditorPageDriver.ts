import { MessageBridge } from "@/shared/editor/MessageBridge";
import { createPlainBody, getPlainText } from "@/shared/text/richText";
import { bridge } from "@/webviews/editor/bridge";
import { startPage } from "@/webviews/editor/startPage";

const EMPTY_RECTANGLE = { left: 0, right: 0, top: 0, bottom: 0, width: 0, height: 0 };

// jsdom has no layout, font loading or clipboard.
Range.prototype.getClientRects = () => [];
Range.prototype.getBoundingClientRect = () => EMPTY_RECTANGLE;
document.fonts = new EventTarget();
globalThis.ClipboardEvent = Event;
globalThis.ResizeObserver = class {
	observe() {}
	disconnect() {}
};

const appBridge = new MessageBridge((data) => bridge.receive(data));
let stopPage;
afterEach(() => stopPage?.());

/** Runs the real editor page in jsdom, and plays the parts of the app and the keyboard. */
export class EditorPageDriver {
	events = [];

	/** `text` may mark the caret with "|". */
	constructor({
		text = "",
		body = createPlainBody(text.replace("|", "")),
		restrictions,
		...loadOptions
	} = {}) {
		globalThis.ReactNativeWebView = { postMessage: (data) => this.events.push(JSON.parse(data)) };
		stopPage = startPage(document.body);
		this.sendCommand({
			type: "setRestrictions",
			restrictions: { isReadOnly: false, isPasteRestricted: false, ...restrictions },
		});
		// A paragraph boundary takes two positions.
		const caretPosition = text.includes("|") ? text.replaceAll("\n", "\n\n").indexOf("|") + 1 : null;
		this.loadContent({ body, caretPosition, ...loadOptions });
	}

	get view() {
		return document.querySelector(".ProseMirror").editor.view;
	}

	sendCommand(command) {
		appBridge.send(command);
	}

	loadContent(options) {
		const defaults = {
			contentId: "first",
			caretPosition: null,
			isPlainText: false,
			label: "",
			placeholder: "",
		};
		this.sendCommand({ type: "load", ...defaults, ...options });
	}

	insertText(text, source) {
		this.sendCommand({ type: "insertText", text, source });
	}

	/** Applies one DOM change as ProseMirror does. An IME or dictation can replace characters before the caret. */
	inputText(text, replacedLength = 0) {
		const { view } = this;
		const from = view.state.selection.from - replacedLength;
		const { to } = view.state.selection;
		if (!view.someProp("handleTextInput", (handleInput) => handleInput(view, from, to, text)))
			view.dispatch(view.state.tr.insertText(text, from, to).setMeta("uiEvent", "input"));
	}

	pressKey(key) {
		return this.view.someProp("handleKeyDown", (handleKey) =>
			handleKey(this.view, new KeyboardEvent("keydown", { key })),
		);
	}

	/** "\n" is Return and "\b" is Backspace. */
	typeText(text) {
		for (const character of text) {
			if (character === "\n") this.pressKey("Enter");
			else if (character !== "\b") this.inputText(character);
			else if (!this.pressKey("Backspace")) this.inputText("", 1);
		}
	}

	pasteText(text) {
		this.view.pasteText(text, new Event("paste"));
	}

	pasteHtml(html) {
		const clipboardData = { getData: () => html, files: [] };
		this.view.pasteHTML(html, Object.assign(new Event("paste"), { clipboardData }));
	}

	/** Returns the HTML that copying the selection puts on the clipboard. */
	copySelection() {
		return this.view.serializeForClipboard(this.view.state.selection.content()).dom.innerHTML;
	}

	selectRange(from, to = from) {
		document.querySelector(".ProseMirror").editor.commands.setTextSelection({ from, to });
	}

	getBody() {
		return JSON.parse(JSON.stringify(this.view.state.doc));
	}

	getText() {
		return getPlainText(this.getBody());
	}

	getEvents(type) {
		return this.events.filter((event) => event.type === type);
	}
}
