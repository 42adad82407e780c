import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from "react";
import { prepareDatabase } from "@/db/database";
import { usePlatform } from "@/platform/PlatformContext";
import { ensureDefaultProfile } from "@/shared/profiles/activeProfile";

/** Renders `children` once the database is migrated. A failure reaches the error boundary. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
	const services = usePlatform();
	const [isPrepared, setIsPrepared] = useState(false);
	useLayoutEffect(() => {
		prepareDatabase(services.database);
		ensureDefaultProfile(services);
		setIsPrepared(true);
	}, [services]);
	return isPrepared ? children : null;
}
