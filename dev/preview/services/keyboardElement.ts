const KEY_ROWS = [[..."qwertyuiop"], [..."asdfghjkl"], [..."zxcvbnm", "⌫"], [",", "space", ".", "return"]];
const KEY_WIDTHS: Record<string, number> = { space: 5.3, return: 2.7, "⌫": 1.5 };
const KEY_COMMANDS: Record<string, string> = { return: "insertParagraph", "⌫": "delete" };

function createBox(cssText: string, children: (Node | string)[]): HTMLElement {
	const element = document.createElement("div");
	element.style.cssText = cssText;
	element.append(...children);
	return element;
}

/** Draws the simulated keyboard. Its keys type into the input that `findInput` returns. */
export function createKeyboardElement(findInput: () => HTMLElement | null): HTMLElement {
	function createKey(label: string): HTMLElement {
		const key = createBox(
			`flex:0 0 calc(${(KEY_WIDTHS[label] ?? 1) * 10}% - 6px);display:grid;place-items:center;border-radius:6px;background:#5d5f64;color:#fff;font:${label.length > 1 ? 16 : 22}px system-ui`,
			[label],
		);
		key.onclick = () =>
			findInput()?.ownerDocument.execCommand(
				KEY_COMMANDS[label] ?? "insertText",
				false,
				label === "space" ? " " : label,
			);
		return key;
	}

	const rows = KEY_ROWS.map((labels) =>
		createBox(
			"display:flex;justify-content:center;gap:6px;height:15%;margin-top:10px",
			labels.map(createKey),
		),
	);
	const keyboard = createBox(
		"position:fixed;inset:auto 0 0;z-index:9999;height:0;overflow:hidden;background:#2b2c2f;user-select:none",
		rows,
	);
	keyboard.ariaHidden = "true";
	keyboard.dataset.testid = "simulated-keyboard";
	return keyboard;
}
