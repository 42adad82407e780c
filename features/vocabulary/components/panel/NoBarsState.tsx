import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { AppText } from "@/ui/atoms/AppText";
import { IconTile } from "@/ui/atoms/IconTile";
import { useWindowShape } from "@/ui/layout/useWindowShape";
import { type BarActions, BarSourceButtons } from "./BarSourceButtons";
import { styles } from "./NoBarsState.styles";

/** The panel's empty state, which is more compact than a screen's. */
export function NoBarsState({ actions }: { actions: BarActions | null }): ReactElement {
	const { t } = useTranslation("vocabulary");
	const isWindowShort = useWindowShape() === "short";
	return (
		<ScrollView contentContainerStyle={styles.content}>
			{!isWindowShort && <IconTile {...ITEM_APPEARANCES.vocabBar} size={56} />}
			<View style={styles.text}>
				<AppText role="heading" variant="heading" isCentred>
					{t(actions ? "panel.noBars" : "panel.noExamBars")}
				</AppText>
				{actions && !isWindowShort && (
					<AppText tone="textSecondary" isCentred>
						{t("panel.noBarsMessage")}
					</AppText>
				)}
			</View>
			{actions && <BarSourceButtons {...actions} />}
		</ScrollView>
	);
}
