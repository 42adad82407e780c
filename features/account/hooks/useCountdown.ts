import { useEffect, useState } from "react";

interface Countdown {
	remainingSec: number;
	restartCountdown(): void;
}

/** Follows the clock, so time in another app counts although timers pause there. */
export function useCountdown(durationSec: number): Countdown {
	const [startedAt, setStartedAt] = useState(Date.now);
	const [now, setNow] = useState(startedAt);
	const elapsedSec = Math.floor(Math.max(0, now - startedAt) / 1000);
	const isRunning = elapsedSec < durationSec;
	useEffect(() => {
		if (!isRunning) return;
		const timer = setInterval(() => setNow(Date.now()), 1000);
		return () => clearInterval(timer);
	}, [isRunning]);
	return {
		remainingSec: Math.max(0, durationSec - elapsedSec),
		restartCountdown: () => setStartedAt(Date.now()),
	};
}
