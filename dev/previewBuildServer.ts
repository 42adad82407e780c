import sirv from "sirv";
import { type LocalServer, startLocalServer } from "./localServer";

/** Serves the output of `npm run build:preview`. */
export function startPreviewBuildServer(): Promise<LocalServer> {
	return startLocalServer(sirv("dev/preview/dist", { etag: true }));
}
