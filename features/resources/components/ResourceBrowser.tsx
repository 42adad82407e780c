import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { splitIntoChunks } from "@/shared/vocabulary/barContent";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { LoadingState } from "@/ui/molecules/LoadingState";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { MAX_CONTENT_WIDTH, SPACING } from "@/ui/tokens/layout";
import { useLocalItems } from "../hooks/useLocalItems";
import { type ResourceSearch, useResourceSearch } from "../hooks/useResourceSearch";
import { findLocalCopy } from "../model/localCopies";
import { OfflineState } from "./OfflineState";
import { CARD_GAP, styles } from "./ResourceBrowser.styles";
import { ResourceCard } from "./ResourceCard";
import { ResourceFilterControls } from "./ResourceFilterControls";

const MIN_CARD_WIDTH = 156;

function NoItemsState({ search }: { search: ResourceSearch }): ReactElement {
	const { t } = useTranslation("resources");
	if (search.status === "error")
		return <OfflineState onRetry={search.reloadItems} isRetrying={search.isFetching} />;
	if (search.isFetching) return <LoadingState label={t("loading")} />;
	return (
		<EmptyState
			image="magnify"
			tileColour={TILE_COLOURS.blue}
			title={t("noMatches.title")}
			message={t("noMatches.message")}
		>
			<Button
				variant="secondary"
				label={t("noMatches.action")}
				onPress={() => search.updateFilters({ text: "", subject: undefined, ageBand: undefined })}
			/>
		</EmptyState>
	);
}

/** The search field, filters and grid of library items. */
export function ResourceBrowser({ hasTypeSwitch }: { hasTypeSwitch: boolean }): ReactElement {
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const { width, fontScale } = useWindowDimensions();
	const search = useResourceSearch();
	const localItems = useLocalItems();
	const gridWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
	const columnCount = Math.max(
		1,
		Math.floor((gridWidth + CARD_GAP) / (MIN_CARD_WIDTH * fontScale + CARD_GAP)),
	);
	const cardWidth = (gridWidth + CARD_GAP) / columnCount - CARD_GAP;
	return (
		<FlatList
			data={splitIntoChunks(search.items, columnCount)}
			keyExtractor={(rowItems) => rowItems.map((item) => item.id).join()}
			keyboardShouldPersistTaps="handled"
			onEndReached={search.loadNextPage}
			contentContainerStyle={styles.list}
			ListHeaderComponent={
				<ResourceFilterControls
					filters={search.filters}
					onChange={search.updateFilters}
					hasTypeSwitch={hasTypeSwitch}
				/>
			}
			ListEmptyComponent={<NoItemsState search={search} />}
			renderItem={({ item: rowItems }) => (
				<View style={styles.row}>
					{rowItems.map((item) => (
						<ResourceCard
							key={item.id}
							item={item}
							localCopy={findLocalCopy(item, localItems)}
							width={cardWidth}
							onPress={() => navigation.navigate("ResourcePreview", { itemId: item.id })}
						/>
					))}
				</View>
			)}
		/>
	);
}
