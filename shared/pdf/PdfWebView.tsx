import { createBirpc } from "birpc";
import { type ReactElement, useEffect, useRef } from "react";
import type { PdfHostHandle } from "@/platform/PdfHost";
import { usePlatform } from "@/platform/PlatformContext";
import { type PdfPageApi, type PdfPageEvents, READY_MESSAGE, RPC_OPTIONS } from "./messages";

interface PdfWebViewProps {
	label: string;
	events?: PdfPageEvents;
	/** Called after each page load. Calls to an earlier page reject. */
	onConnect(page: PdfPageApi): void;
	onError(error: Error): void;
}

/** Mounts the PDF page and connects to its functions. */
export function PdfWebView({ label, events, onConnect, onError }: PdfWebViewProps): ReactElement {
	const { PdfHost } = usePlatform();
	const hostRef = useRef<PdfHostHandle>(null);
	const listenerRef = useRef<(data: string) => void>(null);
	const connectionRef = useRef<{ $close(): void }>(null);
	// birpc keeps this object, so it is updated in place.
	const eventsRef = useRef<Partial<PdfPageEvents>>({});
	useEffect(() => void Object.assign(eventsRef.current, events));
	useEffect(() => () => connectionRef.current?.$close(), []);

	function connectPage(): void {
		connectionRef.current?.$close();
		const connection = createBirpc<PdfPageApi, Partial<PdfPageEvents>>(eventsRef.current, {
			...RPC_OPTIONS,
			post: (data) => hostRef.current?.postMessage(data),
			on: (listener) => {
				listenerRef.current = listener;
			},
		});
		connectionRef.current = connection;
		onConnect(connection);
	}

	return (
		<PdfHost
			ref={hostRef}
			label={label}
			onMessage={(data) => (data === READY_MESSAGE ? connectPage() : listenerRef.current?.(data))}
			onError={onError}
		/>
	);
}
