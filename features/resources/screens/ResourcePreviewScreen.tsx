import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { LoadingState } from "@/ui/molecules/LoadingState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { BarPreview } from "../components/BarPreview";
import { OfflineState } from "../components/OfflineState";
import { WorkspaceResourcePreview } from "../components/WorkspaceResourcePreview";
import { useResourcePreview } from "../hooks/useResourcePreview";

export function ResourcePreviewScreen({ navigation, route }: ScreenProps<"ResourcePreview">): ReactElement {
	const { t } = useTranslation("resources");
	const preview = useResourcePreview(route.params.itemId, route.params.shouldDownload ?? false);
	if (preview.status === "ready") {
		const { file } = preview;
		return (
			<Screen>
				{file.type === "vocabbar" ? (
					<BarPreview {...preview} file={file} />
				) : (
					<WorkspaceResourcePreview {...preview} file={file} />
				)}
			</Screen>
		);
	}
	return (
		<Screen>
			<ScreenHeader onBack={navigation.goBack} />
			<ScreenScroll>
				{preview.status === "loading" && <LoadingState label={t("preview.loading")} />}
				{preview.status === "offline" && <OfflineState onRetry={preview.reloadFile} />}
				{preview.status === "notFound" && (
					<EmptyState
						image="map-marker-question-outline"
						tileColour={TILE_COLOURS.blue}
						title={t("notFound.title")}
						message={t("notFound.message")}
					>
						<Button
							label={t("notFound.action")}
							onPress={() => navigation.popTo("Tabs", { screen: "Resources" })}
						/>
					</EmptyState>
				)}
			</ScreenScroll>
		</Screen>
	);
}
