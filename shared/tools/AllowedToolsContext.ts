import { createContext, use } from "react";
import { type AllowedTools, getAllowedTools } from "./allowedTools";

export const AllowedToolsContext = createContext<AllowedTools>(getAllowedTools(null));

/** A tool that is not allowed is neither shown nor run. */
export function useAllowedTools(): AllowedTools {
	return use(AllowedToolsContext);
}
