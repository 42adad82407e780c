import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { useStyles } from "./PunctuationKeys.styles";
import type { VocabBarPanelProps } from "./VocabBarPanel";

const PUNCTUATION_KEYS = [
	{ name: "comma", mark: "," },
	{ name: "fullStop", mark: "." },
	{ name: "questionMark", mark: "?" },
] as const;

/** A mark follows the bar's spacing rule: it closes up to the last word and adds the space that triggers read-back. */
export function PunctuationKeys({ target }: Pick<VocabBarPanelProps, "target">): ReactElement {
	const { t } = useTranslation("vocabulary");
	const styles = useStyles();
	return (
		<View style={styles.row}>
			{PUNCTUATION_KEYS.map(({ name, mark }) => (
				<Touchable
					key={name}
					aria-label={t(`panel.keys.${name}`)}
					onPress={() => target.insertText(mark, "vocabulary")}
					style={styles.key}
				>
					<AppText variant="subtitle" maxFontSizeMultiplier={1.3}>
						{mark}
					</AppText>
				</Touchable>
			))}
			<Touchable
				aria-label={t("panel.keys.delete")}
				onPress={() => target.deleteBackward()}
				style={styles.key}
			>
				<Icon name="backspace-outline" size={22} />
			</Touchable>
		</View>
	);
}
