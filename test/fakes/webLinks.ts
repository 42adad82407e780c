export class FakeInAppBrowser {
	openedUrls = [];
	/** The link that the user "taps" on the page. */
	returnedLink = null;

	async openPage(url) {
		this.openedUrls.push(url);
		return this.returnedLink;
	}
}

export class FakeLinkSharer {
	sharedLinks = [];

	async shareLink(link) {
		this.sharedLinks.push(link);
	}
}
