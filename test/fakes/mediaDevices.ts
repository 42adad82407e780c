export class FakeHaptics {
	playedFeedback = [];

	playFeedback(feedback) {
		this.playedFeedback.push(feedback);
	}
}

export class FakeSystemSettings {
	openCount = 0;

	openAppSettings() {
		this.openCount++;
	}
}

export class FakeImagePicker {
	nextResult = { bytes: new Uint8Array([255, 216]), format: "jpeg", aspectRatio: 4 / 3 };
	pendingImage = null;

	async pickImage() {
		return this.nextResult;
	}

	async recoverImage() {
		return this.pendingImage;
	}
}

/** Tests advance or interrupt a recording by changing `status`. */
export class FakeAudioRecorder {
	isPermitted = true;
	isMicrophoneOpen = false;
	status = { isCapturing: false, durationMs: 0, levelDb: -20 };

	async requestPermission() {
		return this.isPermitted;
	}

	async startRecording() {
		this.isMicrophoneOpen = true;
		this.status = { isCapturing: true, durationMs: 0, levelDb: -20 };
		return {
			getStatus: () => this.status,
			stop: async () => {
				this.isMicrophoneOpen = false;
				return { bytes: new Uint8Array([1, 2, 3]), extension: "m4a" };
			},
		};
	}
}

export class FakeAudioPlayer {
	activeRequests = [];

	startPlayback(request) {
		this.activeRequests.push(request);
		return () => {
			this.activeRequests = this.activeRequests.filter((other) => other !== request);
		};
	}
}

/** Tests dictate through `activeRequest.onResult`. */
export class FakeSpeechRecognizer {
	mode = "onDevice";
	isPermitted = true;
	activeRequest = null;

	async getMode() {
		return this.mode;
	}

	async requestPermission() {
		return this.isPermitted;
	}

	start(request) {
		this.activeRequest = request;
	}

	stop() {
		this.endRecognition("finished");
	}

	abort() {
		this.endRecognition("finished");
	}

	endRecognition(outcome) {
		const request = this.activeRequest;
		this.activeRequest = null;
		request?.onEnd(outcome);
	}
}
