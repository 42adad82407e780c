import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import type { BarEditor } from "../../hooks/useBarEditor";

interface ImportLayoutProps {
	editor: BarEditor;
	title: string;
	/** When true, going back asks first. */
	hasUnaddedText: boolean;
	onBack(): void;
	footer: ReactNode;
	children: ReactNode;
}

/** The frame of the views that add many words. Android's Back button and the iOS swipe call `onBack` instead of leaving the route. */
export function ImportLayout({
	editor,
	title,
	hasUnaddedText,
	onBack,
	footer,
	children,
}: ImportLayoutProps): ReactElement {
	const { t } = useTranslation("vocabulary");

	async function requestBack(): Promise<void> {
		const canGoBack =
			!hasUnaddedText ||
			(await requestConfirmation({
				title: t("import.discardTitle"),
				message: t("import.discardMessage"),
				confirmLabel: t("editor.leave"),
				cancelLabel: t("editor.stay"),
				isDestructive: true,
			}));
		if (canGoBack) onBack();
	}
	usePreventRemove(true, requestBack);

	return (
		<>
			<ScreenHeader
				title={title}
				subtitle={t("import.destination", { name: editor.tab.name })}
				onBack={requestBack}
			/>
			<SaveFailureNotice autosave={editor.autosave} />
			<ScreenScroll>{children}</ScreenScroll>
			<ScreenFooter>{footer}</ScreenFooter>
		</>
	);
}
