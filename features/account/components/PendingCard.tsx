import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PendingRow, PendingSummary } from "@/db/repositories/backupQueue";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { IconTile } from "@/ui/atoms/IconTile";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { ItemFailure, ItemFailures } from "../model/backupStatus";
import { useStyles } from "./backupCards.styles";

const KIND_TILES = {
	...ITEM_APPEARANCES,
	profile: { icon: "cog-outline", colour: TILE_COLOURS.green },
} as const;

function PendingItem({ row, failure }: { row: PendingRow; failure: ItemFailure | undefined }): ReactElement {
	const { t } = useTranslation("account");
	const styles = useStyles();
	return (
		<View accessible style={styles.row}>
			<IconTile {...KIND_TILES[row.kind]} size={32} />
			<View style={styles.text}>
				<AppText numberOfLines={1}>
					{row.kind === "profile" ? t("pending.profile") : (row.title ?? t(`pending.deleted.${row.kind}`))}
				</AppText>
				{failure && (
					<AppText variant="caption" tone="danger">
						{t(`pending.failures.${failure.reason}`)}
					</AppText>
				)}
			</View>
		</View>
	);
}

export function PendingCard({
	rowCount,
	firstRows,
	failures,
}: PendingSummary & { failures: ItemFailures }): ReactElement {
	const { t } = useTranslation("account");
	return (
		<Card>
			<FieldHeading label={t("pending.title")} value={t("pending.count", { count: rowCount })} />
			{firstRows.map((row) => (
				<PendingItem key={row.itemId} row={row} failure={failures[row.itemId]} />
			))}
			{rowCount > firstRows.length && (
				<AppText variant="caption" tone="textSecondary">
					{t("pending.more", { count: rowCount - firstRows.length })}
				</AppText>
			)}
		</Card>
	);
}
