import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { useWriterFont } from "@/shared/fonts/useWriterFont";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { useStyles } from "./EntryGroup.styles";

interface EntryGroupProps {
	title: string;
	entries: readonly string[];
	isProblem?: boolean;
	tileColour?: string;
}

const MAX_SHOWN_COUNT = VOCAB_BAR_LIMITS.entriesPerTab;

/** Part of a parsed list. It renders nothing without entries. */
export function EntryGroup({ title, entries, isProblem, tileColour }: EntryGroupProps): ReactElement | null {
	const { t } = useTranslation("vocabulary");
	const styles = useStyles();
	const font = useWriterFont();
	if (entries.length === 0) return null;
	return (
		<Card>
			<AppText role="heading" variant="label" tone={isProblem ? "danger" : "textSecondary"}>
				{title}
			</AppText>
			<View style={styles.entries}>
				{entries.slice(0, MAX_SHOWN_COUNT).map((entry) => (
					<View
						key={entry}
						style={[styles.entry, tileColour !== undefined && { backgroundColor: tileColour }]}
					>
						<AppText colour={tileColour && ON_TILE_COLOUR} style={{ fontFamily: font.regularFamily }}>
							{entry}
						</AppText>
					</View>
				))}
				{entries.length > MAX_SHOWN_COUNT && (
					<AppText variant="caption" tone="textSecondary">
						{t("list.moreEntries", { count: entries.length - MAX_SHOWN_COUNT })}
					</AppText>
				)}
			</View>
		</Card>
	);
}
