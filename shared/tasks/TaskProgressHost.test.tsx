import { fireEventAsync, screen } from "@testing-library/react-native";
import { createFakeServices } from "@/test/createFakeServices";
import { renderScreen } from "@/test/renderScreen";
import { runWithProgress } from "./TaskProgressHost";

test("Cancel aborts the task and resolves without waiting for it", async () => {
	await renderScreen(await createFakeServices(), () => null);
	const runTask = jest.fn(() => new Promise(() => {}));
	const result = runWithProgress({ title: "Opening your file", caption: "Quiz" }, runTask);

	await fireEventAsync.press(await screen.findByRole("button", { name: "Cancel" }));

	expect(await result).toBeNull();
	expect(runTask.mock.calls[0][0].signal.aborted).toBe(true);
});
