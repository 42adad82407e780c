import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";
import { useColours } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { LiveText } from "./LiveText";
import { useStyles } from "./TextField.styles";

interface TextFieldProps extends TextInputProps {
	label: string;
	/** Keeps `label` as the accessible name only, where the placeholder or context already says it. */
	isLabelHidden?: boolean;
	hint?: string;
	/** Replaces `hint` and outlines the field. */
	error?: string;
	icon?: IconName;
	/** A control inside the field's trailing edge. */
	accessory?: ReactNode;
	containerStyle?: StyleProp<ViewStyle>;
	ref?: Ref<TextInput>;
}

export function TextField({
	label,
	isLabelHidden,
	hint,
	error,
	icon,
	accessory,
	containerStyle,
	style,
	onFocus,
	onBlur,
	...inputProps
}: TextFieldProps): ReactElement {
	const styles = useStyles();
	const colours = useColours();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[styles.container, containerStyle]}>
			{!isLabelHidden && (
				<AppText aria-hidden variant="label" tone="textSecondary">
					{label}
				</AppText>
			)}
			<View style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}>
				{icon && <Icon name={icon} tone="textSecondary" />}
				<TextInput
					aria-label={label}
					maxFontSizeMultiplier={2}
					placeholderTextColor={colours.textSecondary}
					cursorColor={colours.accentText}
					disableFullscreenUI
					{...inputProps}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, inputProps.multiline && styles.multiline, style]}
				/>
				{accessory}
			</View>
			{error !== undefined && (
				<LiveText role="alert" variant="caption" tone="danger">
					{error}
				</LiveText>
			)}
			{error === undefined && hint !== undefined && (
				<AppText variant="caption" tone="textSecondary">
					{hint}
				</AppText>
			)}
		</View>
	);
}
