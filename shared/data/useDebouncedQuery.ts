import { useEffect, useState } from "react";
import { truncateText } from "../text/truncateText";

const SEARCH_DEBOUNCE_MS = 250;

/** Returns `typedText`, trimmed and within `maxLength`, once typing pauses. It starts empty. */
export function useDebouncedQuery(typedText: string, maxLength: number): string {
	const [debouncedText, setDebouncedText] = useState("");
	useEffect(() => {
		const timer = setTimeout(() => setDebouncedText(typedText), SEARCH_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [typedText]);
	return truncateText(debouncedText.trim(), maxLength);
}
