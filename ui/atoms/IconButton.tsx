import type { ReactElement } from "react";
import { useColours } from "../theme/theme";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { MIN_TARGET_SIZE } from "../tokens/layout";
import { Icon, type IconName } from "./Icon";
import { useStyles } from "./IconButton.styles";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "onPress" | "disabled"> {
	icon: IconName;
	/** The accessible name. */
	label: string;
	onPress(): void;
	variant?: "plain" | "surface" | "raised" | "accent";
	size?: number;
	iconSize?: number;
	iconColour?: string;
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = "plain",
	size = MIN_TARGET_SIZE,
	iconSize,
	iconColour,
	isDisabled,
	style,
	...touchableProps
}: IconButtonProps): ReactElement {
	const styles = useStyles();
	const colours = useColours();
	const defaultIconColour = variant === "accent" ? ON_TILE_COLOUR : colours.text;
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			{...touchableProps}
			style={[styles.button, styles[variant], { width: size, height: size }, style]}
		>
			<Icon name={icon} size={iconSize} colour={iconColour ?? defaultIconColour} />
		</Touchable>
	);
}
