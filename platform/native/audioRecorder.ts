import {
	AudioModule,
	getRecordingPermissionsAsync,
	type AudioRecorder as NativeRecorder,
	type RecordingOptions,
	RecordingPresets,
	requestRecordingPermissionsAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { ActiveRecording, AudioRecorder, RecordedAudio } from "../AudioRecorder";
import { setPlaybackAudioMode, setRecordingAudioMode } from "./audioMode";
import { setWakeLock } from "./wakeLock";

// Mono AAC: 1.4 MB for three minutes.
const RECORDING_OPTIONS: RecordingOptions = {
	...RecordingPresets.HIGH_QUALITY,
	numberOfChannels: 1,
	bitRate: 64_000,
	isMeteringEnabled: true,
};

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
	recorder.release();
	setWakeLock("microphone", false);
	await setPlaybackAudioMode().catch((error: unknown) => console.warn("setPlaybackAudioMode failed", error));
}

/** Reads and deletes the recorder's cache file. The caller stores the bytes. */
async function stopRecording(recorder: NativeRecorder): Promise<RecordedAudio> {
	try {
		await recorder.stop();
		if (!recorder.uri) throw new Error("AudioRecorder.uri is null after stop");
		const file = new File(recorder.uri);
		const bytes = await file.bytes();
		file.delete();
		return { bytes, extension: "m4a" };
	} finally {
		await releaseRecorder(recorder);
	}
}

async function startRecording(): Promise<ActiveRecording> {
	// Unlike prepareToRecordAsync, the constructor takes the platform's options flattened.
	const recorder = new AudioModule.AudioRecorder({
		...RECORDING_OPTIONS,
		...(Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
	});
	try {
		await setRecordingAudioMode();
		await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
		recorder.record();
		setWakeLock("microphone", true);
	} catch (error) {
		await releaseRecorder(recorder);
		throw error;
	}
	return {
		getStatus: () => {
			const { isRecording, durationMillis, metering } = recorder.getStatus();
			return { isCapturing: isRecording, durationMs: durationMillis, levelDb: metering ?? -Infinity };
		},
		stop: () => stopRecording(recorder),
	};
}

export const audioRecorder: AudioRecorder = {
	// On Android even a request that shows no prompt can pause the activity, which would end the recording.
	requestPermission: async () =>
		(await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted,
	startRecording,
};
