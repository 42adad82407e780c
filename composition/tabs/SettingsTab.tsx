import type { ReactElement } from "react";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";

export function SettingsTab(): ReactElement {
	return <SettingsScreen />;
}
