import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatPastTime } from "@/shared/items/formatPastTime";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import type { IconName } from "@/ui/atoms/Icon";
import { IconTile } from "@/ui/atoms/IconTile";
import { LiveText } from "@/ui/atoms/LiveText";
import { ProgressBar } from "@/ui/atoms/ProgressBar";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { BackupStatus, EngineState } from "../model/backupStatus";
import { useStyles } from "./backupCards.styles";

interface StatusCardProps {
	status: BackupStatus;
	transfer: EngineState["transfer"];
	lastBackupAt: number | null;
	/** The buttons that the status calls for. */
	children: ReactNode;
}

const STATUS_TILES: Record<BackupStatus, { icon: IconName; colour: string }> = {
	expired: { icon: "account-clock-outline", colour: TILE_COLOURS.orange },
	restoring: { icon: "cloud-download-outline", colour: TILE_COLOURS.purple },
	restorePaused: { icon: "cloud-clock-outline", colour: TILE_COLOURS.yellow },
	restoreOffered: { icon: "cloud-download-outline", colour: TILE_COLOURS.purple },
	checking: { icon: "cloud-search-outline", colour: TILE_COLOURS.blue },
	checkFailed: { icon: "cloud-off-outline", colour: TILE_COLOURS.yellow },
	off: { icon: "cloud-off-outline", colour: TILE_COLOURS.yellow },
	uploading: { icon: "cloud-upload-outline", colour: TILE_COLOURS.blue },
	waiting: { icon: "cloud-clock-outline", colour: TILE_COLOURS.blue },
	retrying: { icon: "cloud-refresh-outline", colour: TILE_COLOURS.yellow },
	incomplete: { icon: "cloud-alert-outline", colour: TILE_COLOURS.orange },
	complete: { icon: "cloud-check-outline", colour: TILE_COLOURS.green },
};

export function StatusCard({ status, transfer, lastBackupAt, children }: StatusCardProps): ReactElement {
	const { t } = useTranslation("account");
	const styles = useStyles();
	const title = t(`status.${status}.title`);
	const message = transfer?.totalCount
		? t("progress", { doneCount: transfer.doneCount, totalCount: transfer.totalCount })
		: t(`status.${status}.message`);
	return (
		<Card>
			<View style={styles.row}>
				<IconTile {...STATUS_TILES[status]} size={56} />
				<View style={styles.text}>
					<LiveText role="heading" variant="heading">
						{title}
					</LiveText>
					<AppText variant="caption" tone="textSecondary">
						{message}
					</AppText>
				</View>
			</View>
			{transfer && (
				<ProgressBar label={title} fraction={transfer.doneCount / Math.max(1, transfer.totalCount)} />
			)}
			{children}
			{lastBackupAt !== null && (
				<View accessible style={styles.footer}>
					<AppText variant="caption" tone="textSecondary">
						{t("lastBackup")}
					</AppText>
					<AppText variant="label">{formatPastTime(lastBackupAt, Date.now())}</AppText>
				</View>
			)}
		</Card>
	);
}
