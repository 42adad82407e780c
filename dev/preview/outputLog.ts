declare global {
	interface Window {
		/** What the app sent to the device since the last reload, by channel. End-to-end tests read it. */
		previewOutput: Record<string, unknown[]>;
	}
}

window.previewOutput = {};

export function recordOutput(channel: string, entry: unknown): void {
	window.previewOutput[channel] ??= [];
	window.previewOutput[channel].push(entry);
}
