import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { LiveText } from "@/ui/atoms/LiveText";
import type { WordChoice } from "../model/wordChoices";
import { styles } from "./CorrectionList.styles";

interface CorrectionListProps {
	choices: WordChoice[];
	/** Absent when `choices` is complete. */
	listMoreChoices?(): WordChoice[];
	renderChoice(choice: WordChoice): ReactElement;
}

/** Shows one page of choices at a time. */
export function CorrectionList({
	choices,
	listMoreChoices,
	renderChoice,
}: CorrectionListProps): ReactElement {
	const { t } = useTranslation("spelling");
	const [moreChoices, setMoreChoices] = useState<WordChoice[]>();
	const isSecondPage = moreChoices !== undefined && moreChoices.length > 0;
	return (
		<View style={styles.list}>
			{(isSecondPage ? moreChoices : choices).map(renderChoice)}
			{moreChoices?.length === 0 && <LiveText tone="textSecondary">{t("corrections.noMoreWords")}</LiveText>}
			{listMoreChoices && moreChoices?.length !== 0 && (
				<Button
					variant="link"
					icon={isSecondPage ? "arrow-left" : "dots-horizontal"}
					label={t(isSecondPage ? "corrections.firstWords" : "corrections.moreWords")}
					onPress={() => setMoreChoices(isSecondPage ? undefined : listMoreChoices())}
				/>
			)}
		</View>
	);
}
