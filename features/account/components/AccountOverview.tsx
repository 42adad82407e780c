import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { BackupAccount } from "@/db/schema/backup";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { ListRow } from "@/ui/molecules/ListRow";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SwitchRow } from "@/ui/molecules/SwitchRow";
import { useBackupEngine, usePendingSummary } from "../hooks/useBackup";
import { getBackupStatus } from "../model/backupStatus";
import { AccountRows } from "./AccountRows";
import { ContentsCard } from "./ContentsCard";
import { PendingCard } from "./PendingCard";
import { StatusActions } from "./StatusActions";
import { StatusCard } from "./StatusCard";

/** The Backup screen's body for a learner who has signed in. */
export function AccountOverview({ account }: { account: BackupAccount }): ReactElement {
	const { t } = useTranslation("account");
	const engine = useBackupEngine();
	const state = useStore(engine.store);
	const pending = usePendingSummary(state.itemFailures);
	const status = getBackupStatus(account, state, pending.rowCount);
	const canStartRestore = account.sessionState === "active" && account.restoreState === null;
	return (
		<ScreenScroll>
			<StatusCard status={status} transfer={state.transfer} lastBackupAt={account.lastBackupAt}>
				<StatusActions status={status} email={account.email} />
			</StatusCard>
			{state.unrestoredCount > 0 && (
				<Notice isError message={t("restore.failed", { count: state.unrestoredCount })} />
			)}
			<RowGroup>
				<SwitchRow
					icon="cloud-upload-outline"
					label={t("switch")}
					isOn={account.isEnabled}
					onChange={(isOn) => applyStorageChange(() => engine.setEnabled(isOn))}
				/>
				{canStartRestore && (
					<ListRow
						icon="cloud-download-outline"
						label={t("restore.action")}
						description={t("restore.description")}
						accessory={null}
						onPress={() => applyStorageChange(() => engine.startRestore())}
					/>
				)}
			</RowGroup>
			{account.isEnabled && pending.rowCount > 0 && (
				<PendingCard {...pending} failures={state.itemFailures} />
			)}
			<ContentsCard />
			<AccountRows email={account.email} pendingCount={account.isEnabled ? pending.rowCount : 0} />
		</ScreenScroll>
	);
}
