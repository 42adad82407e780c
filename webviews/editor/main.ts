import "./page.css";
import { bridge } from "./bridge";
import { startPage } from "./startPage";

// Commands arrive on window on iOS and on document on Android. The capture phase sees both.
window.addEventListener("message", (event) => bridge.receive(event.data), { capture: true });

startPage(document.getElementById("scroller") as HTMLElement);
