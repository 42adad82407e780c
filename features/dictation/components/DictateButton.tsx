import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PermissionDenied } from "@/shared/permissions/PermissionDenied";
import { Sheet } from "@/ui/molecules/Sheet";
import { ToolbarButton } from "@/ui/molecules/ToolbarButton";
import type { Dictation } from "../hooks/useDictation";

export function DictateButton({ dictation }: { dictation: Dictation }): ReactElement {
	const { t } = useTranslation("dictation");
	const { isListening, session, startDictation } = dictation;
	return (
		<>
			<ToolbarButton
				icon={isListening ? "microphone" : "microphone-outline"}
				label={t("toolbarLabel")}
				isActive={isListening}
				isPanelToggle
				onPress={isListening ? () => session.finishListening() : startDictation}
			/>
			<Sheet
				isVisible={dictation.isPermissionDenied}
				title={t("toolbarLabel")}
				onClose={dictation.dismissDenial}
			>
				<PermissionDenied
					icon="microphone-off"
					title={t("denied.title")}
					message={t("denied.message")}
					onRetry={startDictation}
				/>
			</Sheet>
		</>
	);
}
