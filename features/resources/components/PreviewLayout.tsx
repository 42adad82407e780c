import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLibraryPagePath } from "@/api/contract/library";
import { usePlatform } from "@/platform/PlatformContext";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import type { IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { Notice } from "@/ui/molecules/Notice";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { showToast } from "@/ui/molecules/ToastHost";
import type { LoadedResource } from "../hooks/useResourcePreview";
import { ResourceBanner } from "./ResourceBanner";

interface PreviewLayoutProps extends LoadedResource {
	/** The main action once the item is downloaded. */
	openAction: { icon: IconName; label: string; onPress(localCopyId: string): void };
	headerAccessory?: ReactNode;
	children: ReactNode;
}

/** What the previews of a bar and of a workspace share: header, banner, description and main action. */
export function PreviewLayout({
	file,
	localCopy,
	downloadItem,
	openAction,
	headerAccessory,
	children,
}: PreviewLayoutProps): ReactElement {
	const { t } = useTranslation("resources");
	const navigation = useNavigation();
	const { linkSharer, apiUrl } = usePlatform();

	async function sharePage(): Promise<void> {
		try {
			await linkSharer.shareLink({ title: file.title, url: apiUrl + getLibraryPagePath(file.id) });
		} catch (error) {
			console.warn("LinkSharer.shareLink failed", error);
			showToast({ message: t("preview.shareFailed"), tone: "error" });
		}
	}

	return (
		<>
			<ScreenHeader onBack={navigation.goBack}>
				{headerAccessory}
				<IconButton icon="share-variant-outline" label={t("preview.share")} onPress={sharePage} />
			</ScreenHeader>
			<ScreenScroll>
				<ResourceBanner file={file} isDownloaded={localCopy !== null} />
				{localCopy?.isOutdated && (
					<Notice icon="update" message={t("preview.newVersion")}>
						<Button variant="link" label={t("preview.downloadNewVersion")} onPress={downloadItem} />
					</Notice>
				)}
				<AppText tone="textSecondary">{file.description}</AppText>
				{children}
			</ScreenScroll>
			<ScreenFooter>
				{localCopy ? (
					<Button {...openAction} onPress={() => openAction.onPress(localCopy.id)} />
				) : (
					<Button icon="arrow-down" label={t("download")} onPress={downloadItem} />
				)}
			</ScreenFooter>
		</>
	);
}
