import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { Glow } from "../atoms/Glow";
import { useStyles } from "./Screen.styles";

interface ScreenProps {
	children: ReactNode;
	/** For a screen built around the writer's page: no glow and no width limit. */
	isFullBleed?: boolean;
	/** For a screen whose docked panel pads itself for the keyboard and the home bar. */
	hasOwnBottomInset?: boolean;
}

/** The root of every screen. Keeps its children inside the safe area and above the keyboard. */
export function Screen({ children, isFullBleed, hasOwnBottomInset }: ScreenProps): ReactElement {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const keyboardHeight = useKeyboardHeight();
	const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
	const bottomInset = Math.max(0, Math.max(keyboardHeight, insets.bottom) - tabBarHeight);
	return (
		<View
			style={[
				styles.screen,
				{
					paddingTop: insets.top,
					paddingLeft: insets.left,
					paddingRight: insets.right,
					paddingBottom: hasOwnBottomInset ? 0 : bottomInset,
				},
			]}
		>
			{!isFullBleed && <Glow />}
			<View style={[styles.content, !isFullBleed && styles.limitedWidth]}>{children}</View>
		</View>
	);
}
