import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/ui/atoms/AppText";
import { Touchable } from "@/ui/atoms/Touchable";
import { WORD_GRID_GAP } from "@/ui/molecules/wordLayout";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { useStyles } from "./TabStrip.styles";

interface TabStripProps {
	tabs: readonly { id: string; name: string; colour: string }[];
	selectedTabId: string | undefined;
	onSelect(tabId: string): void;
	/** Horizontal padding, under which the tabs scroll. */
	inset?: number;
	style?: StyleProp<ViewStyle>;
}

/** A bar's tabs in one scrolling row, which centres the selected tab. */
export function TabStrip({ tabs, selectedTabId, onSelect, inset = 0, style }: TabStripProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const styles = useStyles();
	const isMotionReduced = useReducedMotion();
	const scrollRef = useRef<ScrollView>(null);
	const [stripWidth, setStripWidth] = useState(0);
	const [tabWidths, setTabWidths] = useState<Record<string, number>>({});

	const selectedIndex = tabs.findIndex((tab) => tab.id === selectedTabId);
	const selectedStart = tabs
		.slice(0, Math.max(0, selectedIndex))
		.reduce((offset, tab) => offset + (tabWidths[tab.id] ?? 0) + WORD_GRID_GAP, inset);
	const scrollOffset = Math.max(0, selectedStart - (stripWidth - (tabWidths[selectedTabId ?? ""] ?? 0)) / 2);
	useEffect(() => {
		if (stripWidth > 0) scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
	}, [scrollOffset, stripWidth, isMotionReduced]);

	return (
		<ScrollView
			ref={scrollRef}
			role="tablist"
			aria-label={t("tabs")}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="always"
			onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
			style={[styles.strip, style]}
			contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
		>
			{tabs.map(({ id, name, colour }) => {
				const isSelected = id === selectedTabId;
				return (
					<Touchable
						key={id}
						role="tab"
						aria-label={name}
						aria-selected={isSelected}
						onPress={() => onSelect(id)}
						onLayout={({ nativeEvent: { layout } }) =>
							setTabWidths((widths) => ({ ...widths, [id]: layout.width }))
						}
						style={[styles.tab, isSelected && { backgroundColor: colour }]}
					>
						{!isSelected && <View style={[styles.dot, { backgroundColor: colour }]} />}
						<AppText
							variant="label"
							colour={isSelected ? ON_TILE_COLOUR : undefined}
							style={isSelected ? styles.selectedName : styles.name}
						>
							{name}
						</AppText>
					</Touchable>
				);
			})}
		</ScrollView>
	);
}
