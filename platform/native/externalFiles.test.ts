import { isInboxCopy, replaceContent } from "./externalFiles";

const CONTAINER_URL = "file:///private/var/mobile/Containers/Data/Application/1A2B";

/** A provider whose write leaves the tail of longer content in place. */
function createProviderFile(initialContent, overrides = {}) {
	let content = initialContent;
	return {
		write: (bytes) => {
			content = [...bytes, ...content.slice(bytes.length)];
		},
		truncate: () => {
			content = [];
		},
		read: async () => Uint8Array.from(content),
		...overrides,
	};
}

test.each([
	[`${CONTAINER_URL}/Documents/Inbox/Quiz.pdf`, true],
	[`${CONTAINER_URL}/tmp/app.penlight.writer-Inbox/Quiz.pdf`, true],
	["file:///storage/emulated/0/Documents/Inbox/Quiz.pdf", false],
])("isInboxCopy(%s) is %s", (url, expected) => {
	expect(isInboxCopy(url)).toBe(expected);
});

describe("replaceContent", () => {
	test("removes the tail of a longer file", async () => {
		const file = createProviderFile([9, 9, 9]);
		await replaceContent(file, Uint8Array.of(1));
		expect(await file.read()).toEqual(Uint8Array.of(1));
	});

	test("does not truncate when the first write was enough", async () => {
		const truncate = jest.fn();
		await replaceContent(createProviderFile([9], { truncate }), Uint8Array.of(1, 2));
		expect(truncate).not.toHaveBeenCalled();
	});

	test("rejects when the provider loses the write", async () => {
		const file = createProviderFile([9], { write: () => {} });
		await expect(replaceContent(file, Uint8Array.of(1))).rejects.toThrow("differs");
	});
});
