import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdultGate } from "./useAdultGate";

const COUNTDOWN_INTERVAL_MS = 500;

/** Returns the countdown text while PIN entry is locked, and otherwise undefined. */
export function useLockoutMessage(): string | undefined {
	const { t } = useTranslation("adult");
	const { pinService } = useAdultGate();
	const [lockoutSeconds, setLockoutSeconds] = useState(0);
	useEffect(() => {
		const refreshCountdown = (): void => setLockoutSeconds(pinService.getLockoutSeconds());
		refreshCountdown();
		const countdownTimer = setInterval(refreshCountdown, COUNTDOWN_INTERVAL_MS);
		const unsubscribe = pinService.store.subscribe(refreshCountdown);
		return () => {
			clearInterval(countdownTimer);
			unsubscribe();
		};
	}, [pinService]);
	return lockoutSeconds > 0 ? t("pin.locked", { count: lockoutSeconds }) : undefined;
}
