/** Crashes an open document: its bar panel renders while the tabs cannot be read. The learner must have a bar. */
export async function causeRenderError(app) {
	await app.queryDatabase("ALTER TABLE vocabTabs RENAME TO unreadableTabs");
	await app.tapButtons("Words");
	await app.page.getByText("Something went wrong").waitFor();
	await app.queryDatabase("ALTER TABLE unreadableTabs RENAME TO vocabTabs");
}
