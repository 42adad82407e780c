import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "./ConfirmationHost";
import type { SheetProps } from "./SheetPanel";

interface DiscardConfirmation {
	sheetProps: Pick<SheetProps, "onClose" | "isDragDisabled">;
	/** The sheet's form reports whether closing would discard typed text. */
	setIsDirty(isDirty: boolean): void;
}

/** Makes a Sheet ask before a dismissal discards typed text. */
export function useDiscardConfirmation(onClose: () => void): DiscardConfirmation {
	const { t } = useTranslation("common");
	const [isDirty, setIsDirty] = useState(false);

	async function confirmDiscard(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t("discard.title"),
			message: t("discard.message"),
			confirmLabel: t("discard.confirm"),
			cancelLabel: t("discard.cancel"),
			isDestructive: true,
		});
		if (isConfirmed) onClose();
	}

	return { sheetProps: { onClose: isDirty ? confirmDiscard : onClose, isDragDisabled: isDirty }, setIsDirty };
}
