import { createBirpc } from "birpc";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { READY_MESSAGE, RPC_OPTIONS } from "@/shared/pdf/messages";

/** Stands in for the bundle of webviews/pdf. Tests replace functions of `api` and send events through `app`. */
export class FakePdfPage {
	/** The viewer state that the app has sent to the current page. */
	state = {};
	/** The app's PdfPageEvents. */
	app = null;
	loadCount = 0;
	/** Simulates the page's reload after the system terminated its process. */
	reloadPage = null;
	api = {
		appendChunk: () => {},
		inspectPdf: () => ({ outcome: "readable", pageCount: 1, fieldCount: 0, hasText: true }),
		fillPdf: () => ({ byteCount: 4, missingCharacters: [] }),
		readChunk: () => btoa("%PDF"),
		openFile: () => 1,
		updateState: (changes) => void Object.assign(this.state, changes),
		revealPosition: () => {},
		revealField: () => {},
		findSentence: () => null,
		findAdjacentField: () => null,
		describeBox: (box) => ({ ...box, kind: "box", question: "", defaultValue: "" }),
		renderQuestionImage: () => ({ uri: "data:image/png;base64,", aspectRatio: 2 }),
	};

	Host = (props) => <FakePdfHost page={this} {...props} />;
}

function FakePdfHost({ page, ref, onMessage }) {
	const listenerRef = useRef(null);
	const postToApp = useEffectEvent(onMessage);
	useImperativeHandle(ref, () => ({ postMessage: (data) => listenerRef.current(data) }), []);
	useEffect(() => {
		page.reloadPage = () => {
			page.state = {};
			page.loadCount++;
			page.app = createBirpc(page.api, {
				...RPC_OPTIONS,
				post: postToApp,
				on: (listener) => {
					listenerRef.current = listener;
				},
			});
			postToApp(READY_MESSAGE);
		};
		page.reloadPage();
	}, [page]);
	return null;
}
