import type { ReactElement } from "react";
import { AdultPinRow } from "@/features/adult/components/AdultPinRow";
import { LearnersButton } from "@/features/adult/components/LearnersButton";
import { SettingsLock } from "@/features/adult/components/SettingsLock";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";

export function SettingsTab(): ReactElement {
	return (
		<SettingsLock>
			<SettingsScreen headerAccessory={<LearnersButton />}>
				<AdultPinRow />
			</SettingsScreen>
		</SettingsLock>
	);
}
