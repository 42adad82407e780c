import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LibraryFile } from "@/api/contract/library";
import { formatAgeBand } from "@/shared/vocabulary/formatAgeBand";
import { AppText } from "@/ui/atoms/AppText";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { BANNER_ICON_SIZE, styles } from "./ResourceBanner.styles";
import { ResourceIcon } from "./ResourceIcon";

export function ResourceBanner({
	file,
	isDownloaded,
}: {
	file: LibraryFile;
	isDownloaded: boolean;
}): ReactElement {
	const { t } = useTranslation("resources");
	return (
		<View style={[styles.banner, { backgroundColor: file.colour }]}>
			<View style={styles.icon}>
				<ResourceIcon name={file.icon} size={BANNER_ICON_SIZE} />
			</View>
			<AppText variant="label" colour={ON_TILE_COLOUR}>
				{t(`typeNames.${file.type}`)}
				{isDownloaded && ` · ${t("states.downloaded")}`}
			</AppText>
			<View>
				<AppText role="heading" variant="title" colour={ON_TILE_COLOUR}>
					{file.title}
				</AppText>
				<AppText colour={ON_TILE_COLOUR}>{`${file.subject} · ${formatAgeBand(file.ageBand)}`}</AppText>
			</View>
		</View>
	);
}
