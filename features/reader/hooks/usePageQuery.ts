import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { ViewerApi } from "@/shared/pdf/messages";
import type { ReaderSession } from "./useReaderSession";

/** Asks the PDF page for a value that depends on `queryKey`. Returns null until it answers. */
export function usePageQuery<Result>(
	{ viewer, worksheetId }: ReaderSession,
	queryKey: unknown[],
	callFunction: (page: ViewerApi) => Promise<Result>,
): Result | null {
	const status = useStore(viewer.statusStore, (state) => state.status);
	const { data } = useQuery({
		queryKey: [worksheetId, status, ...queryKey],
		queryFn: () => viewer.callPage(callFunction),
		gcTime: 0,
	});
	return data ?? null;
}
