/** Speech, a voice note player, the recorder or dictation. */
export interface AudioClient {
	/** Ends the client's use of the speaker or microphone, keeping anything it captured. Must not reject. */
	stop(): Promise<void>;
}

/** Lets one client at a time use the speaker or microphone. */
export class AudioFocus {
	private holder: AudioClient | null = null;
	private releaseListeners: (() => void)[] = [];

	/** Stops the current holder and takes over. Another client may take over meanwhile, which calls `client.stop`. */
	async acquire(client: AudioClient): Promise<void> {
		const previousHolder = this.holder;
		this.holder = client;
		if (previousHolder !== client) await previousHolder?.stop();
	}

	/** Does nothing unless `client` is the holder. */
	release(client: AudioClient): void {
		if (this.holder !== client) return;
		this.holder = null;
		for (const listener of this.releaseListeners.splice(0)) listener();
	}

	/** Resolves once no client other than `client` holds the focus. */
	async waitUntilAvailable(client: AudioClient): Promise<void> {
		while (this.holder !== null && this.holder !== client) {
			await new Promise<void>((resolve) => this.releaseListeners.push(resolve));
		}
	}
}
