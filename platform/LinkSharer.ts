export interface LinkSharer {
	/** Opens the system share sheet. It also resolves when the user cancels. */
	shareLink(link: { title: string; url: string }): Promise<void>;
}
