import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { LIBRARY_LINK_PREFIX } from "@/api/contract/library";
import { usePlatform } from "@/platform/PlatformContext";
import { useIncomingLinks } from "@/platform/useIncomingLinks";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { showToast } from "@/ui/molecules/ToastHost";
import { LIBRARY_LINK_PATTERN, parseLibraryLink } from "../model/libraryLinks";

function useOpenLibraryLink(): (url: string) => void {
	const { t } = useTranslation("resources");
	const navigation = useNavigation();
	const { isUnrestricted } = useAllowedTools();
	return (url) => {
		if (!isUnrestricted) return;
		const itemId = parseLibraryLink(url);
		if (itemId) navigation.navigate("ResourcePreview", { itemId, shouldDownload: true });
		else showToast({ message: t("notFound.title"), tone: "error" });
	};
}

/** Previews and downloads the item of each library link that the system delivers, except during an exam. Call it once, at the root. */
export function useLibraryLinks(): void {
	useIncomingLinks(LIBRARY_LINK_PATTERN, useOpenLibraryLink());
}

/** Returns a function that shows the library's website and follows its "Add to Penlight" link. */
export function useOpenLibraryWebsite(): () => Promise<void> {
	const { t } = useTranslation("resources");
	const { inAppBrowser, apiUrl } = usePlatform();
	const openLibraryLink = useOpenLibraryLink();
	// The browser rejects a second session, which a double tap would request.
	const isOpen = useRef(false);
	return async () => {
		if (isOpen.current) return;
		isOpen.current = true;
		try {
			const link = await inAppBrowser.openPage(`${apiUrl}/`, LIBRARY_LINK_PREFIX);
			if (link) openLibraryLink(link);
		} catch (error) {
			console.warn("InAppBrowser.openPage failed", error);
			showToast({ message: t("websiteFailed"), tone: "error" });
		} finally {
			isOpen.current = false;
		}
	};
}
