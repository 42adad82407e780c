import { createElement, useEffect, useImperativeHandle } from "react";
import { MessageBridge } from "@/shared/editor/MessageBridge";
import { createPlainBody } from "@/shared/text/richText";

/** Stands in for the editor WebView: records commands, acknowledges `load` and `flush`, and sends what a test tells it to. */
export class FakeEditorPage {
	commands = [];
	isResponsive = true;
	unsentBody = null;
	onMessage = null;
	bridge = new MessageBridge((data) => this.onMessage?.(data));

	handle = {
		requestFocus: () => undefined,
		postMessage: (data) => {
			const command = JSON.parse(data);
			this.commands.push(command);
			if (!this.isResponsive) return;
			if (command.type === "load") this.sendEvent({ type: "loaded" });
			if (command.type !== "flush") return;
			this.sendContent();
			this.sendEvent({ type: "flushed", requestId: command.requestId });
		},
	};

	sendEvent(event) {
		this.bridge.send(event);
	}

	getLastCommand(type) {
		return this.commands.findLast((command) => command.type === type);
	}

	/** Replaces the page's text. The app learns of it on `sendContent` or a flush. */
	editText(text) {
		this.unsentBody = createPlainBody(text);
	}

	sendContent() {
		const body = this.unsentBody;
		this.unsentBody = null;
		if (body) this.sendEvent({ type: "content", contentId: this.getLastCommand("load").contentId, body });
	}
}

function FakeEditorHost({ editorPage, ref, onMessage }) {
	useImperativeHandle(ref, () => editorPage.handle);
	useEffect(() => {
		editorPage.onMessage = onMessage;
		editorPage.sendEvent({ type: "ready" });
	}, [editorPage, onMessage]);
	return null;
}

/** Returns the `EditorHost` service, and the page behind it as `editorPage`. */
export function createFakeEditorServices() {
	const editorPage = new FakeEditorPage();
	return { editorPage, EditorHost: (props) => createElement(FakeEditorHost, { ...props, editorPage }) };
}
