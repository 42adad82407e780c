import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import type { Dictation } from "../hooks/useDictation";
import { useStyles } from "./DictationPreview.styles";

const MAX_PREVIEW_LENGTH = 64;

/** Keeps the newest whole words. */
function truncateStart(text: string): string {
	return text.length <= MAX_PREVIEW_LENGTH ? text : text.slice(-MAX_PREVIEW_LENGTH).replace(/^\S*/, "…");
}

/** Shows the words heard so far. Renders nothing unless the microphone is open. */
export function DictationPreview({ dictation }: { dictation: Dictation }): ReactElement | null {
	const { t } = useTranslation("dictation");
	const styles = useStyles();
	const font = useWriterFont();
	const { session, formatAtCaret } = dictation;
	const { isListening, partialTranscript } = useStore(session.store);
	if (!isListening) return null;
	return (
		<View style={styles.container}>
			<View style={styles.panel}>
				<View style={styles.texts}>
					<AppText variant="label" tone="accentText">
						{t("listening")}
					</AppText>
					{partialTranscript === "" ? (
						<AppText variant="caption" tone="textSecondary">
							{t("hint")}
						</AppText>
					) : (
						<AppText style={{ fontFamily: font.regularFamily }}>
							{truncateStart(formatAtCaret(partialTranscript).replaceAll("\n", " "))}
						</AppText>
					)}
				</View>
				<IconButton
					icon="stop"
					variant="accent"
					label={t("stop")}
					onPress={() => session.finishListening()}
				/>
			</View>
		</View>
	);
}
