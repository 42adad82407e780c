import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { usePlatform } from "@/platform/PlatformContext";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Touchable } from "@/ui/atoms/Touchable";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { LoadingState } from "@/ui/molecules/LoadingState";
import { ON_TILE_COLOUR, TILE_COLOURS } from "@/ui/tokens/colours";
import type { PictureSearch } from "../hooks/usePictureSearch";
import { useStyles } from "./PictureResults.styles";

const MESSAGE_ICONS = {
	prompt: "image-search-outline",
	noResults: "image-off-outline",
	offline: "wifi-off",
} as const;

export function PictureResults({ search }: { search: PictureSearch }): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	const styles = useStyles();
	const { apiUrl } = usePlatform();
	const { status, results, downloadingId } = search;

	/** The wrapper keeps the message at the top of the sheet, above the keyboard. */
	function renderMessage(name: keyof typeof MESSAGE_ICONS): ReactElement {
		return (
			<View>
				<EmptyState
					image={MESSAGE_ICONS[name]}
					tileColour={TILE_COLOURS.blue}
					title={t(`pictures.${name}.title`)}
					message={t(`pictures.${name}.message`)}
				>
					{name === "offline" && <Button label={t("common:retry")} onPress={search.retrySearch} />}
				</EmptyState>
			</View>
		);
	}

	if (status === "idle") return renderMessage("prompt");
	if (status === "pending") return <LoadingState label={t("pictures.searching")} />;
	if (status === "error") return renderMessage("offline");
	if (results.length === 0) return renderMessage("noResults");

	const credits = [...new Set(results.map((picture) => picture.credit))].join(" · ");
	return (
		<>
			<View style={styles.grid}>
				{results.map((picture) => (
					<Touchable
						key={picture.id}
						aria-label={picture.title}
						aria-busy={picture.id === downloadingId}
						disabled={downloadingId !== undefined}
						onPress={() => search.choosePicture(picture)}
						style={styles.result}
					>
						<View style={styles.frame}>
							{picture.id === downloadingId ? (
								<ActivityIndicator aria-hidden color={ON_TILE_COLOUR} />
							) : (
								<Image source={apiUrl + picture.url} alt="" contentFit="contain" style={styles.image} />
							)}
						</View>
						<AppText variant="caption" isCentred>
							{picture.title}
						</AppText>
					</Touchable>
				))}
			</View>
			<AppText variant="caption" tone="textSecondary">
				{t("pictures.credits", { credits })}
			</AppText>
		</>
	);
}
