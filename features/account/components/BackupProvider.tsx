import { NavigationContainerRefContext } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, use, useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { i18next } from "@/locales/i18n";
import { usePlatform } from "@/platform/PlatformContext";
import type { RootRoutes } from "@/shared/navigation/routes";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { BackupEngineContext } from "../hooks/useBackup";
import { BackupEngine } from "../services/BackupEngine";
import type { BackupNotice } from "../services/BackupPass";

/** Any other route in the stack counts as an open item, so a new editor screen is protected by default. */
const ROUTES_WITHOUT_ITEM: string[] = [
	"Tabs",
	"Backup",
	"SignInEmail",
	"SignInCode",
] satisfies (keyof RootRoutes)[];

function showNotice(notice: BackupNotice): void {
	showToast({
		message: i18next.t(`account:notices.${notice}`),
		tone: notice === "restored" ? "success" : "info",
	});
}

/** Runs the active profile's backup, except during an exam. */
export function BackupProvider({ children }: PropsWithChildren): ReactElement {
	const services = usePlatform();
	const profileId = useProfileId();
	const settingsStore = useSettingsStore();
	const navigationContainer = use(NavigationContainerRefContext);
	const { isUnrestricted } = useAllowedTools();
	const engine = useMemo(() => {
		const isItemOpen = (): boolean => {
			const routes = navigationContainer?.getRootState()?.routes ?? [];
			return routes.some(({ name }) => !ROUTES_WITHOUT_ITEM.includes(name));
		};
		const isTyping = (): boolean =>
			services.keyboard.getHeight() > 0 && AppState.currentState === "active" && isItemOpen();
		return new BackupEngine({ ...services, profileId, settingsStore, showNotice, isItemOpen, isTyping });
	}, [services, profileId, settingsStore, navigationContainer]);

	useEffect(() => engine.trackSettings(), [engine]);
	useEffect(() => {
		if (!isUnrestricted) return;
		const stopEngine = engine.start();
		const subscription = AppState.addEventListener("change", () => void engine.runPass());
		return () => {
			subscription.remove();
			stopEngine();
		};
	}, [engine, isUnrestricted]);

	return <BackupEngineContext value={engine}>{children}</BackupEngineContext>;
}
