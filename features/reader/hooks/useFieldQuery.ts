import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import type { AnswerField, ViewerApi } from "@/shared/pdf/messages";
import type { ReaderSession } from "./useReaderSession";

/** Asks the PDF page about `field`, and again after the page restarts. Returns null until it answers. */
export function useFieldQuery<Result>(
	{ viewer }: ReaderSession,
	field: AnswerField,
	callFunction: (page: ViewerApi) => Promise<Result>,
): Result | null {
	const isReady = useStore(viewer.statusStore, (state) => state.status === "ready");
	const [reply, setReply] = useState<{ field: AnswerField; result: Result | null }>();
	const runQuery = useEffectEvent(() => viewer.callPage(callFunction));
	useEffect(() => {
		if (!isReady) return;
		let isCurrent = true;
		void runQuery().then((result) => isCurrent && setReply({ field, result }));
		return () => {
			isCurrent = false;
		};
	}, [field, isReady]);
	return reply?.field === field ? reply.result : null;
}
