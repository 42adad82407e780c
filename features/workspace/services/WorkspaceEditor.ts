import { createStore, type StoreApi } from "zustand/vanilla";
import type { VoiceNote } from "@/db/schema/media";
import type { OwnerlessVoiceNote } from "@/shared/audio/recording";
import type { Point } from "@/shared/workspace/model/geometry";
import { addCell, type CellContent } from "../model/addCell";
import { createHistory, type History, pushState, redoState, undoState } from "../model/history";
import { findCell, type MapCell, type MindMap, setCellText, toggleLink } from "../model/mindMap";
import { moveInOutline, type OutlineMove } from "../model/outlineMoves";

export interface WorkspaceContent {
	/** Null while the title follows the first cell. */
	customTitle: string | null;
	map: MindMap;
	/** Includes the notes of deleted cells, which undo can bring back. */
	voiceNotes: readonly VoiceNote[];
}

/** What the writer is doing with the selected cell. */
type SelectionMode = "select" | "edit" | "link" | "arrange" | "menu" | "unlock";

interface WorkspaceState extends WorkspaceContent {
	/** `map` is `history.present`, except that it also shows a new cell that has no text yet. */
	history: History<MindMap>;
	selectedCellId: string | null;
	mode: SelectionMode;
}

/** The state of an open workspace, and its undoable edits. */
export class WorkspaceEditor {
	readonly store: StoreApi<WorkspaceState>;
	/** The canvas replaces this, so that an unlinked cell is added where the writer is looking. */
	getVisibleCentre: () => Point = () => ({ x: 0, y: 0 });
	/** The state when text editing began. Each keystroke applies to it, so that one edit is one undo step. */
	private textEditBase: Pick<WorkspaceState, "history" | "map"> | null = null;

	constructor(
		readonly workspaceId: string,
		content: WorkspaceContent,
		private readonly createId: () => string,
	) {
		this.store = createStore<WorkspaceState>(() => ({
			...content,
			history: createHistory(content.map),
			selectedCellId: null,
			mode: "select",
		}));
	}

	getContent(): WorkspaceContent {
		const { customTitle, history, voiceNotes } = this.store.getState();
		return { customTitle, map: history.present, voiceNotes };
	}

	findVoiceNote({ voiceNoteId }: MapCell): VoiceNote | undefined {
		return this.store.getState().voiceNotes.find((note) => note.id === voiceNoteId);
	}

	/** Also ends text editing, which drops a new cell that is still empty. */
	selectCell(cellId: string | null, mode: SelectionMode = "select"): void {
		const { history } = this.store.getState();
		const map = history.present;
		const cell = findCell(map, cellId);
		this.textEditBase = cell && mode === "edit" ? { history, map } : null;
		this.store.setState({ map, selectedCellId: cell?.id ?? null, mode: cell ? mode : "select" });
	}

	setMode(mode: SelectionMode): void {
		this.selectCell(this.store.getState().selectedCellId, mode);
	}

	setTitle(customTitle: string): void {
		this.store.setState({ customTitle });
	}

	applyEdit(editMap: (map: MindMap) => MindMap): void {
		const { history } = this.store.getState();
		this.setHistory(pushState(history, editMap(history.present)));
	}

	undoEdit(): void {
		this.setHistory(undoState(this.store.getState().history));
	}

	redoEdit(): void {
		this.setHistory(redoState(this.store.getState().history));
	}

	/** Adds an empty child of the selected cell and starts editing it. */
	addTextCell(): void {
		const { history, selectedCellId } = this.store.getState();
		const cellId = this.createId();
		const map = this.insertCell(cellId, { kind: "text", text: "" }, selectedCellId);
		this.textEditBase = { history, map };
		this.store.setState({ map, selectedCellId: cellId, mode: "edit" });
	}

	addMediaCell(content: CellContent, cellId = this.createId()): void {
		this.applyEdit(() => this.insertCell(cellId, content, this.store.getState().selectedCellId));
		this.selectCell(cellId);
	}

	addVoiceCell(note: OwnerlessVoiceNote): void {
		const { workspaceId } = this;
		const cellId = this.createId();
		const voiceNote: VoiceNote = {
			...note,
			ownerType: "workspaceCell",
			ownerId: cellId,
			workspaceId,
			documentId: null,
		};
		this.store.setState(({ voiceNotes }) => ({ voiceNotes: [...voiceNotes, voiceNote] }));
		this.addMediaCell({ kind: "voice", voiceNoteId: note.id }, cellId);
	}

	/** Sets the text of the cell that is being edited. */
	changeText(text: string): void {
		const { selectedCellId } = this.store.getState();
		const base = this.textEditBase;
		if (!base || selectedCellId === null) return;
		const map = setCellText(base.map, selectedCellId, text.trim());
		this.store.setState({ map, history: map === base.map ? base.history : pushState(base.history, map) });
	}

	/** Links or unlinks the selected cell and `toCellId`. */
	toggleLinkTo(toCellId: string): void {
		const fromCellId = this.store.getState().selectedCellId;
		if (fromCellId !== null)
			this.applyEdit((map) => toggleLink(map, { id: this.createId(), fromCellId, toCellId }));
		this.setMode("select");
	}

	moveRow(cellId: string, move: OutlineMove): void {
		this.applyEdit((map) => moveInOutline(map, cellId, move, this.createId()));
	}

	private insertCell(cellId: string, content: CellContent, parentCellId: string | null): MindMap {
		return addCell(this.store.getState().history.present, {
			cellId,
			linkId: this.createId(),
			content,
			parentCellId,
			fallbackCentre: this.getVisibleCentre(),
		});
	}

	private setHistory(history: History<MindMap>): void {
		const { mode } = this.store.getState();
		this.store.setState({ history });
		this.setMode(mode === "edit" ? "select" : mode);
	}
}
