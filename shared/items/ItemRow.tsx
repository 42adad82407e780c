import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ItemSummary } from "@/db/repositories/items";
import { AppText } from "@/ui/atoms/AppText";
import { IconTile } from "@/ui/atoms/IconTile";
import { Touchable } from "@/ui/atoms/Touchable";
import { formatPastTime } from "./formatPastTime";
import { useStyles } from "./ItemRow.styles";
import { getItemAppearance } from "./itemAppearance";

interface ItemRowProps {
	item: ItemSummary;
	onPress(): void;
	/** For a row on a sheet. */
	isRaised?: boolean;
	/** A control at the trailing edge. */
	children?: ReactNode;
}

function describeContent(item: ItemSummary, t: TFunction<"common">): string[] {
	switch (item.type) {
		case "document":
			return [
				...(item.examSessionId ? [t("items.exam")] : []),
				t("items.wordCount", { count: item.wordCount }),
			];
		case "workspace":
			return [t("items.cellCount", { count: item.cellCount })];
		case "vocabBar":
			return [t("items.tabCount", { count: item.tabCount })];
		case "worksheet":
			return [
				t(`items.${item.format}`),
				...(item.pageCount ? [t("items.pageCount", { count: item.pageCount })] : []),
			];
	}
}

/** An item with its type icon, title, size and last-edited time, for the Library and for pickers. */
export function ItemRow({ item, onPress, isRaised, children }: ItemRowProps): ReactElement {
	const { t } = useTranslation("common");
	const styles = useStyles();
	const details = [...describeContent(item, t), formatPastTime(item.updatedAt, Date.now())];
	return (
		<View style={[styles.row, isRaised && styles.raised]}>
			<Touchable
				aria-label={[item.title, t(`items.types.${item.type}`), ...details].join(", ")}
				onPress={() => onPress()}
				style={styles.item}
			>
				<IconTile {...getItemAppearance(item)} />
				<View style={styles.text}>
					<AppText variant="strong" numberOfLines={2}>
						{item.title}
					</AppText>
					<AppText variant="caption" tone="textSecondary">
						{details.join(" · ")}
					</AppText>
				</View>
			</Touchable>
			{children}
		</View>
	);
}
