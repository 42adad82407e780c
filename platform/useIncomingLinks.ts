import { useEffect, useEffectEvent } from "react";
import type { IncomingLinks } from "./IncomingLinks";
import { usePlatform } from "./PlatformContext";

// The system reports the launch URL for the whole life of the process, and switching learner remounts every screen.
const sourcesWithHandledLaunchUrl = new WeakSet<IncomingLinks>();

/** Calls `onLink` with each URL that matches `pattern`, including the launch URL once. `pattern` must keep its identity. */
export function useIncomingLinks(pattern: RegExp, onLink: (url: string) => void): void {
	const { incomingLinks } = usePlatform();
	const handleLink = useEffectEvent(onLink);
	useEffect(() => {
		void incomingLinks.getInitialUrl().then((url) => {
			if (url === null || !pattern.test(url) || sourcesWithHandledLaunchUrl.has(incomingLinks)) return;
			sourcesWithHandledLaunchUrl.add(incomingLinks);
			handleLink(url);
		});
		return incomingLinks.subscribe((url) => {
			if (pattern.test(url)) handleLink(url);
		});
	}, [incomingLinks, pattern]);
}
