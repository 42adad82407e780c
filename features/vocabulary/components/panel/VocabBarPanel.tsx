import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import type { TextTarget } from "@/shared/text/TextTarget";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { useWindowShape } from "@/ui/layout/useWindowShape";
import type { BarDock } from "../../hooks/useBarDock";
import type { BarActions } from "./BarSourceButtons";
import { NoBarsState } from "./NoBarsState";
import { OpenBar } from "./OpenBar";
import { useStyles } from "./VocabBarPanel.styles";

export interface VocabBarPanelProps {
	dock: BarDock;
	target: Pick<TextTarget, "insertText" | "deleteBackward">;
	onWordPreviewed(): void;
}

// Each height cuts a row of tiles in half, which shows that the grid scrolls.
const PANEL_HEIGHTS = { short: 134, wide: 288, narrow: 376 } as const;
const MAX_WINDOW_SHARE = 0.45;

/** The docked vocabulary bar. It takes the keyboard's space, and pads itself for the home bar. */
export function VocabBarPanel(props: VocabBarPanelProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const styles = useStyles();
	const navigation = useNavigation();
	const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
	const windowHeight = useWindowDimensions().height;
	const windowShape = useWindowShape();
	const { isUnrestricted } = useAllowedTools();
	const { bar, tab } = props.dock.selection;

	const actions: BarActions | null = isUnrestricted
		? {
				createBar: () => navigation.navigate("VocabBarEditor", {}),
				editBar: () => navigation.navigate("VocabBarEditor", { barId: bar?.id, tabId: tab?.id }),
				browseResources: () => navigation.navigate("BarResources"),
			}
		: null;
	const height = Math.min(PANEL_HEIGHTS[windowShape], windowHeight * MAX_WINDOW_SHARE) + bottomInset;
	return (
		<View
			role="region"
			aria-label={t("panel.label")}
			style={[styles.panel, { height, paddingBottom: bottomInset }]}
		>
			{bar && tab ? (
				<OpenBar {...props} bar={bar} tab={tab} actions={actions} />
			) : (
				<NoBarsState actions={actions} />
			)}
		</View>
	);
}
