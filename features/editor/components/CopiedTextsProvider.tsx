import { type PropsWithChildren, type ReactElement, useState } from "react";
import { createStore } from "zustand";
import { CopiedTextsContext } from "../hooks/useCopiedTexts";

/** While paste is restricted, each editor below accepts text that was copied in any of them, including a closed one. */
export function CopiedTextsProvider({ children }: PropsWithChildren): ReactElement {
	const [store] = useState(() => createStore<string[]>(() => []));
	return <CopiedTextsContext value={store}>{children}</CopiedTextsContext>;
}
