import { useNavigationState } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdultGate, useAdultPinState } from "@/shared/adultPin/useAdultGate";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TabHeader } from "@/ui/molecules/TabHeader";
import { LearnersButton } from "./LearnersButton";

/** Replaces the Settings tab while it is locked. The PIN unlocks it until another tab is chosen. */
export function SettingsLock({ children }: PropsWithChildren): ReactNode {
	const { t } = useTranslation(["adult", "common"]);
	const { requestAdultAccess } = useAdultGate();
	const isSettingsLocked = useAdultPinState((state) => state.isSettingsLocked);
	const isTabSelected = useNavigationState((state) => state.routes[state.index]?.name === "Settings");
	const [hasAccess, setHasAccess] = useState(false);
	useEffect(() => {
		if (!isTabSelected) setHasAccess(false);
	}, [isTabSelected]);

	if (!isSettingsLocked || hasAccess) return children;
	return (
		<Screen>
			<TabHeader title={t("common:tabs.settings")}>
				<LearnersButton />
			</TabHeader>
			<ScreenScroll>
				<EmptyState image="lock-outline" title={t("settingsLock.title")} message={t("settingsLock.message")}>
					<Button
						label={t("settingsLock.unlock")}
						onPress={async () => setHasAccess(await requestAdultAccess("settings"))}
					/>
				</EmptyState>
			</ScreenScroll>
		</Screen>
	);
}
