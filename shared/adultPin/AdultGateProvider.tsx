import { type PropsWithChildren, type ReactElement, useMemo, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { AdultPinService } from "./AdultPinService";
import { PinDialog } from "./PinDialog";
import { type AccessReason, type AdultGate, AdultGateContext } from "./useAdultGate";

interface PinRequest {
	/** Null asks for a new PIN. */
	reason: AccessReason | null;
	resolve(isGranted: boolean): void;
}

/** Draws the PIN dialog over `children`. It is not a route, so it also works inside an exam. */
export function AdultGateProvider({ children }: PropsWithChildren): ReactElement {
	const services = usePlatform();
	const [request, setRequest] = useState<PinRequest | null>(null);
	const adultGate = useMemo<AdultGate>(() => {
		const pinService = new AdultPinService(services);

		function openDialog(reason: AccessReason | null): Promise<boolean> {
			services.keyboard.dismiss();
			return new Promise((resolve) => setRequest({ reason, resolve }));
		}

		return {
			pinService,
			requestAdultAccess: async (reason) => !pinService.hasPin() || openDialog(reason),
			requestNewPin: () => openDialog(null),
		};
	}, [services]);

	function finishRequest(isGranted: boolean): void {
		setRequest(null);
		request?.resolve(isGranted);
	}

	return (
		<AdultGateContext value={adultGate}>
			{children}
			{request && <PinDialog reason={request.reason} onFinish={finishRequest} />}
		</AdultGateContext>
	);
}
