import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import type { LibraryItem } from "@/api/contract/library";
import { formatAgeBand } from "@/shared/vocabulary/formatAgeBand";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { useDownload } from "../hooks/useDownload";
import type { LocalCopy } from "../model/localCopies";
import { styles } from "./ResourceCard.styles";
import { ResourceIcon } from "./ResourceIcon";

interface ResourceCardProps {
	item: LibraryItem;
	localCopy: LocalCopy | null;
	width: number;
	onPress(): void;
}

export function ResourceCard({ item, localCopy, width, onPress }: ResourceCardProps): ReactElement {
	const { t } = useTranslation("resources");
	const download = useDownload(item.id);
	const stateLabel = localCopy && t(localCopy.isOutdated ? "states.outdated" : "states.downloaded");
	return (
		<View style={{ width }}>
			<Touchable
				aria-label={[item.title, item.subject, formatAgeBand(item.ageBand), stateLabel]
					.filter(Boolean)
					.join(", ")}
				onPress={() => onPress()}
				style={[styles.card, { backgroundColor: item.colour }]}
			>
				<ResourceIcon name={item.icon} size={36} />
				<View style={styles.text}>
					{localCopy?.isOutdated && (
						<AppText variant="label" colour={ON_TILE_COLOUR}>
							{stateLabel}
						</AppText>
					)}
					<AppText colour={ON_TILE_COLOUR} style={styles.title}>
						{item.title}
					</AppText>
					<AppText variant="caption" colour={ON_TILE_COLOUR}>
						{`${item.subject} · ${formatAgeBand(item.ageBand, "short")}`}
					</AppText>
				</View>
				{localCopy && (
					<View style={[styles.badge, styles.downloadedBadge]}>
						<Icon name={localCopy.isOutdated ? "update" : "check"} size={22} colour={item.colour} />
					</View>
				)}
			</Touchable>
			{!localCopy && (
				<Touchable
					aria-label={t("downloadItem", { title: item.title })}
					aria-busy={download.isPending}
					onPress={() => download.mutate()}
					style={styles.badge}
				>
					{download.isPending ? (
						<ActivityIndicator aria-hidden color={ON_TILE_COLOUR} />
					) : (
						<Icon name="arrow-down" size={22} colour={ON_TILE_COLOUR} />
					)}
				</Touchable>
			)}
		</View>
	);
}
