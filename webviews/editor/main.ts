import "./page.css";
import "./voiceChip.css";
import "./spelling/spelling.css";
import { bridge } from "./bridge";
import { startPage } from "./startPage";

const TOOLBAR_HEIGHT = 58;

// Commands arrive on window on iOS and on document on Android. The capture phase sees both.
window.addEventListener("message", (event) => bridge.receive(event.data), { capture: true });

// An iPhone's keyboard has no key that hides it. As in native text views, dragging the text down onto it does.
window.addEventListener("touchmove", ({ touches: [touch] }) => {
	const isOverKeyboard = touch !== undefined && touch.clientY > window.innerHeight + TOOLBAR_HEIGHT;
	if (isOverKeyboard && getSelection()?.isCollapsed) document.querySelector<HTMLElement>(":focus")?.blur();
});

startPage(document.getElementById("scroller") as HTMLElement);
