import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { createStore } from "zustand/vanilla";
import { createFakeServices } from "@/test/createFakeServices";
import { fakeAssetReader } from "@/test/fakes/fakeAssetReader";
import { renderScreen } from "@/test/renderScreen";
import { PredictorPanel } from "./PredictorPanel";

async function renderPanel(services, isTargetReady = true) {
	const caretStore = createStore(() => ({
		textBefore: "Once upon a ti",
		textAfter: "",
		hasSelection: false,
	}));
	const props = {
		target: {
			getCaretContext: caretStore.getState,
			getText: () => "",
			subscribe: caretStore.subscribe,
			insertText: jest.fn(),
		},
		recordEvent: jest.fn(),
		onFrameChange: jest.fn(),
	};
	await renderScreen(services, () => <PredictorPanel {...props} isTargetReady={isTargetReady} />);
	await fireEventAsync(screen.getByTestId("predictor-area"), "layout", {
		nativeEvent: { layout: { width: 390, height: 640 } },
	});
	return { ...props, caretStore };
}

async function pressButtons(...names) {
	for (const name of names)
		await fireEventAsync.press(await screen.findByRole("button", { name }), {
			nativeEvent: {},
		});
}

describe("PredictorPanel", () => {
	it("inserts a tapped word", async () => {
		const { target } = await renderPanel(await createFakeServices());
		await pressButtons("time");
		expect(target.insertText).toHaveBeenCalledWith("time", "prediction");
	});

	it("logs a preview without inserting when a speaker icon is tapped", async () => {
		const { target, recordEvent } = await renderPanel(await createFakeServices());
		await pressButtons("Hear time");
		expect(recordEvent.mock.calls).toEqual([["word_previewed"]]);
		expect(target.insertText).not.toHaveBeenCalled();
	});

	it.each([
		{ offsetY: 40, expectedCallCount: 1 },
		{ offsetY: 0, expectedCallCount: 0 },
	])(
		"calls scrollTo $expectedCallCount times on a key at offset $offsetY",
		async ({ offsetY, expectedCallCount }) => {
			const { caretStore } = await renderPanel(await createFakeServices());
			await fireEventAsync.scroll(await screen.findByLabelText("Suggestions"), {
				nativeEvent: { contentOffset: { x: 0, y: offsetY } },
			});
			ScrollView.prototype.scrollTo.mockClear();
			await act(async () => caretStore.setState({ textBefore: "Once upon a tim" }));
			expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(expectedCallCount);
		},
	);

	it("reads no language data before the editor is ready", async () => {
		const readBytes = jest.fn();
		await renderPanel(await createFakeServices({ assetReader: { readBytes } }), false);
		expect(screen.getByText("Getting words ready")).toBeOnTheScreen();
		expect(readBytes).not.toHaveBeenCalled();
	});

	it("offers words after a failed load is retried", async () => {
		const readBytes = jest.fn(fakeAssetReader.readBytes).mockRejectedValueOnce(new Error("Read failed"));
		await renderPanel(await createFakeServices({ assetReader: { readBytes } }));
		await pressButtons("Retry");
		expect(await screen.findByRole("button", { name: "time" })).toBeOnTheScreen();
	});

	it("moves by taps", async () => {
		const { onFrameChange } = await renderPanel(await createFakeServices());
		const [initialFrame] = onFrameChange.mock.lastCall;
		await pressButtons("Move predictor", "Up");
		expect(onFrameChange).toHaveBeenLastCalledWith({ ...initialFrame, y: initialFrame.y - 50 });
	});

	it("keeps a size set by taps after a restart", async () => {
		const services = await createFakeServices();
		await renderPanel(services);
		await pressButtons("Resize predictor", "Thinner");
		await screen.unmountAsync();
		const { onFrameChange } = await renderPanel(services);
		expect(onFrameChange.mock.lastCall[0].w).toBe(320);
	});
});
