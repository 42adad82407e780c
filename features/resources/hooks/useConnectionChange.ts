import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "@/platform/PlatformContext";

/** Calls `onChange` when the device connects or disconnects, but not with the initial state. */
export function useConnectionChange(onChange: (isConnected: boolean) => void): void {
	const { network } = usePlatform();
	const handleChange = useEffectEvent(onChange);
	useEffect(() => {
		let wasConnected: boolean | undefined;
		return network.subscribe((isConnected) => {
			if (wasConnected !== undefined && wasConnected !== isConnected) handleChange(isConnected);
			wasConnected = isConnected;
		});
	}, [network]);
}
