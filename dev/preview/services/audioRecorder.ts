import type { ActiveRecording, AudioRecorder } from "@/platform/AudioRecorder";

function closeStream(stream: MediaStream): void {
	for (const track of stream.getTracks()) track.stop();
}

export async function requestMicrophonePermission(): Promise<boolean> {
	if ((await navigator.permissions.query({ name: "microphone" })).state === "denied") return false;
	try {
		closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
		return true;
	} catch {
		return false;
	}
}

function measurePeakDb(analyser: AnalyserNode): number {
	const samples = new Float32Array(analyser.fftSize);
	analyser.getFloatTimeDomainData(samples);
	return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

async function startRecording(): Promise<ActiveRecording> {
	const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
	const audioContext = new AudioContext();
	const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
	audioContext.createMediaStreamSource(stream).connect(analyser);
	const recorder = new MediaRecorder(stream);
	const recordedBlob = new Promise<Blob>((resolve) => {
		recorder.ondataavailable = (event) => resolve(event.data);
	});
	recorder.start();
	const startedAt = Date.now();
	return {
		getStatus: () => ({
			isCapturing: recorder.state === "recording",
			durationMs: Date.now() - startedAt,
			levelDb: measurePeakDb(analyser),
		}),
		stop: async () => {
			recorder.stop();
			closeStream(stream);
			void audioContext.close();
			return { bytes: new Uint8Array(await (await recordedBlob).arrayBuffer()), extension: "webm" };
		},
	};
}

export const audioRecorder: AudioRecorder = {
	requestPermission: requestMicrophonePermission,
	startRecording,
};
