import { MessageBridge } from "./MessageBridge";

function connectBridges(deliveryCount) {
	const handleUndo = jest.fn();
	const receiver = new MessageBridge(() => undefined);
	receiver.subscribe("undo", handleUndo);
	const sender = new MessageBridge((data) => {
		for (let index = 0; index < deliveryCount; index++) receiver.receive(data);
	});
	return { sender, handleUndo };
}

test("a message delivered twice is handled once", () => {
	const { sender, handleUndo } = connectBridges(2);
	sender.send({ type: "undo" });
	expect(handleUndo).toHaveBeenCalledTimes(1);
});

test("the same message sent twice is handled twice", () => {
	const { sender, handleUndo } = connectBridges(1);
	sender.send({ type: "undo" });
	sender.send({ type: "undo" });
	expect(handleUndo).toHaveBeenCalledTimes(2);
});
