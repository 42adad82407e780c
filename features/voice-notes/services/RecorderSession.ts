import { createStore } from "zustand/vanilla";
import type { ActiveRecording, AudioRecorder } from "@/platform/AudioRecorder";
import type { AudioClient, AudioFocus } from "@/shared/audio/AudioFocus";
import { clampNumber } from "@/shared/math/clampNumber";
import { normaliseLevel, summariseLevels } from "../model/levels";
import type { Draft, DraftStore } from "./DraftStore";

export const MAX_DURATION_SEC = 180;
// Android cannot finalise a file without audio frames.
const MIN_DURATION_MS = 400;
const POLL_INTERVAL_MS = 100;

type StopReason = "stopped" | "limit" | "interrupted";

export type RecorderState =
	| { phase: "opening" | "ready" | "denied" | "failed" }
	| { phase: "recording"; durationMs: number; levels: number[] }
	| { phase: "review"; draft: Draft; reason: StopReason | "recovered" };

interface RecorderDependencies {
	audioRecorder: AudioRecorder;
	audioFocus: AudioFocus;
	draftStore: DraftStore;
}

/** The recorder's state machine. Its operations run one at a time, in call order, and never reject. */
export class RecorderSession implements AudioClient {
	readonly store = createStore<RecorderState>(() => ({ phase: "opening" }));
	private activeRecording: ActiveRecording | null = null;
	private pollTimer: ReturnType<typeof setInterval> | undefined;
	private lastOperation = Promise.resolve();

	constructor(private readonly dependencies: RecorderDependencies) {}

	/** Offers a draft that was never added. Without one, asks for the microphone. */
	openRecorder(): Promise<void> {
		return this.enqueueOperation(async () => {
			const { draftStore, audioRecorder } = this.dependencies;
			this.setState({ phase: "opening" });
			const draft = await draftStore.loadDraft();
			if (draft) this.setState({ phase: "review", draft, reason: "recovered" });
			else this.setState({ phase: (await audioRecorder.requestPermission()) ? "ready" : "denied" });
		});
	}

	/** The new recording replaces the draft once it has finished. */
	startRecording(): Promise<void> {
		return this.enqueueOperation(async () => {
			const { audioFocus, audioRecorder } = this.dependencies;
			if (this.activeRecording) return;
			if (!(await audioRecorder.requestPermission())) return this.setState({ phase: "denied" });
			await audioFocus.acquire(this);
			const recording = await audioRecorder.startRecording();
			this.activeRecording = recording;
			this.setState({ phase: "recording", durationMs: 0, levels: [] });
			this.pollTimer = setInterval(() => this.pollStatus(recording), POLL_INTERVAL_MS);
		});
	}

	finishRecording(reason: StopReason): Promise<void> {
		return this.enqueueOperation(async () => {
			const { activeRecording } = this;
			const state = this.store.getState();
			if (!activeRecording || state.phase !== "recording") return;
			clearInterval(this.pollTimer);
			this.activeRecording = null;
			const audio = await activeRecording.stop();
			this.dependencies.audioFocus.release(this);
			if (state.durationMs < MIN_DURATION_MS) return this.setState({ phase: "ready" });
			const durationSec = clampNumber(Math.floor(state.durationMs / 1000), 1, MAX_DURATION_SEC);
			const draft = await this.dependencies.draftStore.saveDraft(audio, {
				durationSec,
				levels: summariseLevels(state.levels),
			});
			this.setState({ phase: "review", draft, reason });
		});
	}

	stop(): Promise<void> {
		return this.finishRecording("interrupted");
	}

	/** Passes the draft to `consumeDraft`, and deletes it if that resolves to true. */
	settleDraft(consumeDraft: (draft: Draft) => Promise<boolean>): Promise<void> {
		return this.enqueueOperation(async () => {
			const state = this.store.getState();
			if (state.phase !== "review" || !(await consumeDraft(state.draft))) return;
			await this.dependencies.draftStore.deleteDraft();
			this.setState({ phase: "opening" });
		});
	}

	private pollStatus(recording: ActiveRecording): void {
		const state = this.store.getState();
		if (state.phase !== "recording") return;
		const status = recording.getStatus();
		// A recorder that the system has stopped reports a duration of 0.
		const durationMs = Math.max(state.durationMs, status.durationMs);
		this.setState({
			phase: "recording",
			durationMs,
			levels: [...state.levels, normaliseLevel(status.levelDb)],
		});
		if (durationMs >= MAX_DURATION_SEC * 1000) void this.finishRecording("limit");
		else if (!status.isCapturing) void this.stop();
	}

	private setState(state: RecorderState): void {
		this.store.setState(state, true);
	}

	private enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
		this.lastOperation = this.lastOperation.then(runOperation).catch((error: unknown) => {
			console.warn("A recorder operation failed", error);
			this.dependencies.audioFocus.release(this);
			this.setState({ phase: "failed" });
		});
		return this.lastOperation;
	}
}
