import { Portal } from "@gorhom/portal";
import { type ReactElement, useEffect, useId, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { useBackButton } from "@/platform/useBackButton";
import { MOTION_DURATION_MS } from "../tokens/layout";
import { SheetPanel, type SheetProps } from "./SheetPanel";

/**
 * A modal bottom sheet. Its children render under `SheetHost`, one commit after the caller:
 * keep a text field's state in a component inside the sheet, and pass navigation in by props.
 */
export function Sheet(props: SheetProps): ReactElement | null {
	const { isVisible, onClose } = props;
	const { keyboard } = usePlatform();
	const sheetId = useId();
	// Each opening mounts a new panel, which stays mounted until its closing animation ends.
	const [panelKey, setPanelKey] = useState<number | null>(null);
	useBackButton(isVisible, onClose);
	useEffect(() => {
		if (isVisible) {
			keyboard.dismiss();
			setPanelKey((previousKey) => (previousKey ?? 0) + 1);
			return;
		}
		const unmountTimer = setTimeout(() => setPanelKey(null), MOTION_DURATION_MS);
		return () => clearTimeout(unmountTimer);
	}, [isVisible, keyboard]);

	if (panelKey === null) return null;
	return (
		<Portal key={panelKey}>
			<SheetPanel key={`${sheetId}-${panelKey}`} {...props} />
		</Portal>
	);
}
