/** Taps `buttonName` and answers the system picker with a file. */
export async function pickFile(app, buttonName, name, bytes) {
	const chooserPromise = app.page.waitForEvent("filechooser");
	await app.tapButtons(buttonName);
	await (await chooserPromise).setFiles({
		name,
		mimeType: "application/octet-stream",
		buffer: Buffer.from(bytes),
	});
}
