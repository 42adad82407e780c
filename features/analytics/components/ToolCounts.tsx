import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { TOOL_EVENT_TYPES, type WritingSummary } from "../model/writingSummary";
import { styles } from "./ToolCounts.styles";

// Fits "corrections" on one line at the default font scale.
const MIN_TILE_WIDTH = 102;

export function ToolCounts({ counts }: Pick<WritingSummary, "counts">): ReactElement {
	const { t } = useTranslation("analytics");
	const { fontScale } = useWindowDimensions();
	return (
		<View style={styles.row}>
			{TOOL_EVENT_TYPES.map((type) => (
				<Card
					key={type}
					accessible
					role="group"
					aria-label={t("figure", { label: t(`counts.${type}`), value: counts[type] })}
					style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
				>
					<AppText variant="subtitle">{counts[type].toLocaleString()}</AppText>
					<AppText variant="caption" tone="textSecondary">
						{t(`counts.${type}`)}
					</AppText>
				</Card>
			))}
		</View>
	);
}
