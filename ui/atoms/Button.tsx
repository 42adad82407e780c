import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { useColours } from "../theme/theme";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { AppText } from "./AppText";
import { useStyles } from "./Button.styles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "outline" | "link" | "danger";

interface ButtonProps {
	label: string;
	onPress(): void;
	variant?: ButtonVariant;
	icon?: IconName;
	isDisabled?: boolean;
	/** Shows a spinner and ignores presses. */
	isBusy?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	variant = "primary",
	icon,
	isDisabled,
	isBusy,
	style,
}: ButtonProps): ReactElement {
	const styles = useStyles();
	const colours = useColours();
	const labelColour = {
		primary: ON_TILE_COLOUR,
		secondary: colours.text,
		outline: colours.text,
		link: colours.accentText,
		danger: colours.background,
	}[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled}
			onPress={isBusy ? undefined : () => onPress()}
			style={[styles.button, styles[variant], style]}
		>
			{isBusy && <ActivityIndicator aria-hidden color={labelColour} />}
			{!isBusy && icon && <Icon name={icon} size={22} colour={labelColour} />}
			<AppText variant="strong" colour={labelColour} isCentred style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	);
}
