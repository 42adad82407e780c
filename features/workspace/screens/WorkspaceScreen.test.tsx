import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { findWorkspace, listWorkspaces } from "@/db/repositories/workspaces";
import { createFakeServices } from "@/test/createFakeServices";
import { PROFILE_ID } from "@/test/createFakeStorage";
import { renderScreen } from "@/test/renderScreen";
import { seedWorkspace } from "@/test/seedRecords";
import { pickPicture } from "../services/pickPicture";
import { WorkspaceScreen } from "./WorkspaceScreen";

const PAGE_LAYOUT = { width: 372, height: 600 };
// The seeded map is 340 × 186 and opens centred at scale 1, so its first cell starts at (16, 207).
const FIRST_CELL_POINT = { x: 60, y: 230 };

let services;
let workspaceId;

beforeEach(async () => {
	services = await createFakeServices();
	workspaceId = seedWorkspace(services, { cellTexts: ["Volcanoes", "Causes", "Effects"] }).id;
});

async function openWorkspace(props = { workspaceId }) {
	await renderScreen(services, () => (
		<WorkspaceScreen {...props} renderWritingSupport={() => null} renderRecorder={() => null} />
	));
	await act(async () =>
		fireEvent(screen.getByTestId("workspace-page"), "layout", { nativeEvent: { layout: PAGE_LAYOUT } }),
	);
}

async function pressButtons(...names) {
	for (const name of names) await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

async function dragFirstCell(offsetY, endState = State.END) {
	const endPoint = { ...FIRST_CELL_POINT, y: FIRST_CELL_POINT.y + offsetY };
	await act(async () =>
		fireGestureHandler(getByGestureTestId("canvas-pan"), [
			{ state: State.BEGAN, ...FIRST_CELL_POINT },
			{ state: State.ACTIVE, ...FIRST_CELL_POINT },
			endPoint,
			{ state: endState, ...endPoint },
		]),
	);
}

async function closeAndReadCells() {
	await screen.unmountAsync();
	return findWorkspace(services.database, PROFILE_ID, workspaceId).cells;
}

test("a drag moves the cell by the finger's distance", async () => {
	await openWorkspace();
	await dragFirstCell(-80);
	expect((await closeAndReadCells())[0]).toMatchObject({ x: 0, y: -80 });
});

test("a cancelled drag leaves the cell in position", async () => {
	await openWorkspace();
	await dragFirstCell(-80, State.CANCELLED);
	expect((await closeAndReadCells())[0]).toMatchObject({ x: 0, y: 0 });
});

test("dragging one cell re-renders no other", async () => {
	await openWorkspace();
	const cellTexts = ["Volcanoes", "Causes", "Effects"];
	// Each render of a cell gives its Text a new style array.
	const getTextStyle = (text) => screen.getByText(text).props.style;
	const stylesBeforeDrag = cellTexts.map(getTextStyle);
	await dragFirstCell(-80);
	expect(cellTexts.filter((text, index) => getTextStyle(text) !== stylesBeforeDrag[index])).toEqual([
		"Volcanoes",
	]);
});

test("a cell can be moved by taps alone", async () => {
	await openWorkspace();
	await pressButtons("Volcanoes", "More", "Move or resize", "Move left");
	expect((await closeAndReadCells())[0].x).toBe(-24);
});

test("a screen reader unlocks a cell through an accessibility action", async () => {
	await openWorkspace();
	await pressButtons("Volcanoes", "Lock");
	const lockedCell = screen.getByRole("button", { name: "Volcanoes, locked" });
	fireEvent(lockedCell, "accessibilityAction", { nativeEvent: { actionName: "unlock" } });
	expect((await closeAndReadCells())[0].locked).toBe(false);
});

test("a locked cell can be spoken", async () => {
	await openWorkspace();
	await pressButtons("Causes", "Lock", "Speak");
	await waitFor(() => expect(services.speechSynthesizer.spokenTexts).toEqual(["Causes"]));
});

test("a sentence typed in a cell is read back", async () => {
	await openWorkspace();
	await pressButtons("Text");
	for (const text of ["Rock melts.", "Rock melts. "])
		fireEvent.changeText(screen.getByLabelText("Your idea"), text);
	await waitFor(() => expect(services.speechSynthesizer.spokenTexts).toEqual(["Rock melts."]));
});

test("a new workspace without text is not stored", async () => {
	await openWorkspace({});
	await pressButtons("Add an idea");
	await screen.unmountAsync();
	expect(listWorkspaces(services.database, PROFILE_ID).map(({ id }) => id)).toEqual([workspaceId]);
});

test("a denied camera links to the system settings", async () => {
	services.imagePicker.nextResult = "denied";
	await openWorkspace();
	await pressButtons("Picture", "Take a photo", "Open Settings");
	expect(services.systemSettings.openCount).toBe(1);
});

test("a photo taken while Android destroyed the app is added on reopening", async () => {
	const destroyedPicker = { pickImage: () => new Promise(() => undefined) };
	void pickPicture({ ...services, imagePicker: destroyedPicker }, "camera", {
		profileId: PROFILE_ID,
		workspaceId,
		parentCellId: null,
	});
	services.imagePicker.pendingImage = services.imagePicker.nextResult;
	await openWorkspace();
	expect((await closeAndReadCells()).at(-1).kind).toBe("picture");
});
