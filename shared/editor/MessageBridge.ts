interface Message {
	type: string;
}

type MessageHandler<Union extends Message, Type> = (message: Extract<Union, { type: Type }>) => void;

export type MessageHandlers<Union extends Message> = {
	[Type in Union["type"]]?: MessageHandler<Union, Type>;
};

/** One end of a typed JSON channel between the app and a WebView. */
export class MessageBridge<Outgoing extends Message, Incoming extends Message> {
	private readonly handlerMaps = new Set<MessageHandlers<Incoming>>();
	private lastSentId = 0;
	private lastReceivedData = "";

	constructor(private readonly postData: (data: string) => void) {}

	send(message: Outgoing): void {
		this.postData(JSON.stringify({ messageId: ++this.lastSentId, sentAt: Date.now(), ...message }));
	}

	/** Ignores an immediate repeat, because an Android WebView can deliver one message twice. */
	receive(data: string): void {
		if (data === this.lastReceivedData) return;
		this.lastReceivedData = data;
		this.dispatchMessage(JSON.parse(data));
	}

	/** Passes `message` to this end's subscribers. */
	dispatchMessage(message: Incoming): void {
		const type: Incoming["type"] = message.type;
		for (const handlers of [...this.handlerMaps])
			handlers[type]?.(message as Extract<Incoming, { type: typeof type }>);
	}

	/** Returns the unsubscribe function. */
	subscribe<Type extends Incoming["type"]>(type: Type, handler: MessageHandler<Incoming, Type>): () => void {
		const handlers: MessageHandlers<Incoming> = {};
		handlers[type] = handler;
		return this.subscribeAll(handlers);
	}

	/** Returns the unsubscribe function. */
	subscribeAll(handlers: MessageHandlers<Incoming>): () => void {
		this.handlerMaps.add(handlers);
		return () => void this.handlerMaps.delete(handlers);
	}
}
