import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import type { ItemSummary } from "@/db/repositories/items";
import { ItemRow } from "@/shared/items/ItemRow";
import { Button } from "@/ui/atoms/Button";
import { IconButton } from "@/ui/atoms/IconButton";
import { ChipGroup } from "@/ui/molecules/ChipGroup";
import { EmptyState } from "@/ui/molecules/EmptyState";
import type { MenuAction } from "@/ui/molecules/MenuSheet";
import { Screen } from "@/ui/molecules/Screen";
import { TabHeader } from "@/ui/molecules/TabHeader";
import { useColours } from "@/ui/theme/theme";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { type CreateActions, CreateTiles } from "../components/CreateTiles";
import { EmptyLibrary } from "../components/EmptyLibrary";
import { ItemMenu } from "../components/ItemMenu";
import { LibrarySearchField } from "../components/LibrarySearchField";
import { type TypeFilter, useLibraryItems } from "../hooks/useLibraryItems";
import { styles } from "./LibraryScreen.styles";

interface LibraryScreenProps extends CreateActions {
	onOpenItem(item: ItemSummary): void;
	/** Other features' entries for an item's menu. */
	getExtraActions?(item: ItemSummary): MenuAction[];
	headerAccessory?: ReactNode;
}

const TYPE_FILTERS: TypeFilter[] = ["all", "document", "workspace", "vocabBar", "worksheet"];
/** Every mounted row renders again on each search key and on each return to the Library. */
const MOUNTED_SCREEN_COUNT = 7;

export function LibraryScreen({
	onOpenItem,
	getExtraActions,
	headerAccessory,
	...createActions
}: LibraryScreenProps): ReactElement {
	const { t } = useTranslation("home");
	const colours = useColours();
	const { items, isLibraryEmpty, query, setQuery, typeFilter, setTypeFilter } = useLibraryItems();
	const [menu, setMenu] = useState<{ item: ItemSummary; isVisible: boolean } | null>(null);
	const isSearching = query !== null;

	function clearFilters(): void {
		setQuery(null);
		setTypeFilter("all");
	}

	return (
		<Screen>
			<TabHeader title={t("title")}>
				{!isLibraryEmpty && (
					<IconButton
						variant="surface"
						icon={isSearching ? "close" : "magnify"}
						label={t(isSearching ? "closeSearch" : "search")}
						onPress={() => setQuery(isSearching ? null : "")}
					/>
				)}
				{headerAccessory}
			</TabHeader>
			{isLibraryEmpty ? (
				<EmptyLibrary {...createActions} />
			) : (
				<FlatList
					data={items}
					keyExtractor={(item) => item.id}
					windowSize={MOUNTED_SCREEN_COUNT}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.list}
					ListHeaderComponent={
						<View style={styles.listHeader}>
							{isSearching ? (
								<LibrarySearchField query={query} onChange={setQuery} />
							) : (
								<CreateTiles {...createActions} />
							)}
							<ChipGroup
								label={t("filterLabel")}
								options={TYPE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
								value={typeFilter}
								onChange={setTypeFilter}
							/>
						</View>
					}
					ListEmptyComponent={
						<EmptyState
							image="magnify"
							tileColour={TILE_COLOURS.blue}
							title={t("noMatches.title")}
							message={t(query ? "noMatches.search" : "noMatches.filter")}
						>
							<Button variant="secondary" label={t("noMatches.action")} onPress={clearFilters} />
						</EmptyState>
					}
					renderItem={({ item }) => (
						<ItemRow item={item} onPress={() => onOpenItem(item)}>
							<IconButton
								icon="dots-vertical"
								iconColour={colours.textSecondary}
								label={t("optionsFor", { title: item.title })}
								onPress={() => setMenu({ item, isVisible: true })}
							/>
						</ItemRow>
					)}
				/>
			)}
			{menu && (
				<ItemMenu
					{...menu}
					onClose={() => setMenu({ ...menu, isVisible: false })}
					extraActions={getExtraActions?.(menu.item) ?? []}
				/>
			)}
		</Screen>
	);
}
