import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { AnswerField } from "@/shared/pdf/messages";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { IconButton } from "@/ui/atoms/IconButton";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";
import type { AnswerSession } from "../services/AnswerSession";
import { styles } from "./controls.styles";

/** The options of a dropdown, each of which can be heard first. It is open while `field` is set. */
export function ChoiceSheet({
	answers,
	field,
}: {
	answers: AnswerSession;
	field: AnswerField | null;
}): ReactElement | null {
	const { t } = useTranslation(["reader", "common"]);
	const speech = useSpeech();
	const canSpeak = useAllowedTools().speech;
	// Kept after the choice, so that the sheet has content while it closes.
	const [shownField, setShownField] = useState(field);
	if (field && field !== shownField) setShownField(field);

	if (!shownField) return null;
	return (
		<Sheet
			isVisible={field !== null}
			title={t("viewer.chooseAnswer")}
			caption={shownField.question || undefined}
			onClose={answers.closeField}
		>
			<RowGroup isPlain>
				{shownField.options?.map(({ value, label }) => (
					<View key={value} style={styles.inline}>
						{canSpeak && (
							<IconButton
								icon="volume-high"
								iconSize={20}
								label={t("common:hearWord", { word: label })}
								onPress={() => speech.speakNow({ text: label })}
							/>
						)}
						<View style={styles.fill}>
							<OptionRow
								role="radio"
								label={label}
								isSelected={answers.getValue(shownField) === value}
								onPress={() => {
									answers.setChoice(shownField.fieldName, value);
									answers.closeField();
								}}
							/>
						</View>
					</View>
				))}
			</RowGroup>
		</Sheet>
	);
}
