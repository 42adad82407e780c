import { FakeEventSource } from "./FakeEventSource";

export class FakeBackButton extends FakeEventSource {
	/** Returns whether a handler consumed the press. */
	pressBack() {
		return this.listeners.some((handler) => handler());
	}
}

export class FakeIncomingLinks extends FakeEventSource {
	initialUrl = null;

	async getInitialUrl() {
		return this.initialUrl;
	}
}

export class FakeKeyboardObserver extends FakeEventSource {
	height = 0;
	getHeight = () => this.height;
	dismiss = () => this.setHeight(0);

	setHeight(height) {
		this.height = height;
		this.emitValue();
	}
}

export class FakeNetworkObserver {
	isConnected = true;
	changes = new FakeEventSource();

	subscribe = (listener) => {
		listener(this.isConnected);
		return this.changes.subscribe(listener);
	};

	setConnected(isConnected) {
		this.isConnected = isConnected;
		this.changes.emitValue(isConnected);
	}
}
