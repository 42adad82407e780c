import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../atoms/AppText";
import { Icon, type IconName } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { useStyles } from "./ToolbarButton.styles";

interface ToolbarButtonProps {
	icon: IconName;
	label: string;
	onPress(): void;
	/** Fills the icon's pill: the tool is running or its panel is open. */
	isActive?: boolean;
	/** Reports `isActive` to screen readers as the expanded state of a panel. */
	isPanelToggle?: boolean;
}

export function ToolbarButton({
	icon,
	label,
	onPress,
	isActive = false,
	isPanelToggle,
}: ToolbarButtonProps): ReactElement {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			aria-expanded={isPanelToggle ? isActive : undefined}
			accessibilityShowsLargeContentViewer
			accessibilityLargeContentTitle={label}
			onPress={() => onPress()}
			style={styles.button}
		>
			<View style={[styles.pill, isActive && styles.activePill]}>
				<Icon name={icon} size={22} colour={isActive ? ON_TILE_COLOUR : undefined} />
			</View>
			<AppText variant="toolbar" tone={isActive ? "text" : "textSecondary"} numberOfLines={1}>
				{label}
			</AppText>
		</Touchable>
	);
}
