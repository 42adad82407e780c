/** The subscription half of a platform observer. */
export class FakeEventSource {
	listeners = [];

	subscribe = (listener) => {
		this.listeners = [listener, ...this.listeners];
		return () => {
			this.listeners = this.listeners.filter((other) => other !== listener);
		};
	};

	emitValue(value) {
		for (const listener of this.listeners) listener(value);
	}
}
