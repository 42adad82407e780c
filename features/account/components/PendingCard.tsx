import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PendingRow } from "@/db/repositories/backupQueue";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { IconTile } from "@/ui/atoms/IconTile";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { ItemFailure, ItemFailures } from "../model/backupStatus";
import { useStyles } from "./backupCards.styles";

const MAX_VISIBLE_ROW_COUNT = 4;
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

/** Lists what is waiting, with the items that failed first. */
export function PendingCard({
	rows,
	failures,
}: {
	rows: PendingRow[];
	failures: ItemFailures;
}): ReactElement {
	const { t } = useTranslation("account");
	const failedRows = rows.filter((row) => failures[row.itemId]);
	const otherRows = rows.filter((row) => !failures[row.itemId]);
	const visibleRows = [...failedRows, ...otherRows].slice(0, MAX_VISIBLE_ROW_COUNT);
	return (
		<Card>
			<FieldHeading label={t("pending.title")} value={t("pending.count", { count: rows.length })} />
			{visibleRows.map((row) => (
				<PendingItem key={row.itemId} row={row} failure={failures[row.itemId]} />
			))}
			{rows.length > visibleRows.length && (
				<AppText variant="caption" tone="textSecondary">
					{t("pending.more", { count: rows.length - visibleRows.length })}
				</AppText>
			)}
		</Card>
	);
}
