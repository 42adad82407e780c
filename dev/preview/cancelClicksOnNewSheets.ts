/** On a phone, a touch belongs to the view where it began. A browser would click a sheet that a long press opened under the finger. */
export function cancelClicksOnNewSheets(): void {
	addEventListener("touchend", (event) => {
		const touch = event.changedTouches[0];
		const sheet =
			touch && document.elementFromPoint(touch.clientX, touch.clientY)?.closest('[role="dialog"]');
		if (sheet && !event.composedPath().includes(sheet)) event.preventDefault();
	});
}
