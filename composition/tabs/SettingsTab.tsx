import type { ReactElement } from "react";
import { BackupRow } from "@/features/account/components/BackupRow";
import { AdultPinRow } from "@/features/adult/components/AdultPinRow";
import { LearnersButton } from "@/features/adult/components/LearnersButton";
import { SettingsLock } from "@/features/adult/components/SettingsLock";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";
import { MyWordsRow } from "@/features/spelling/components/MyWordsRow";

export function SettingsTab(): ReactElement {
	return (
		<SettingsLock>
			<SettingsScreen languageRow={<MyWordsRow />} headerAccessory={<LearnersButton />}>
				<AdultPinRow />
				<BackupRow />
			</SettingsScreen>
		</SettingsLock>
	);
}
