import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../atoms/AppText";
import { Icon, type IconName } from "../atoms/Icon";
import { Touchable, type TouchableProps } from "../atoms/Touchable";
import { styles } from "./ListRow.styles";

export interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked"> {
	label: string;
	onPress(): void;
	icon?: IconName;
	description?: string;
	/** The current setting, shown before `accessory`. */
	value?: string;
	/** Defaults to a chevron. Null shows nothing. */
	accessory?: ReactNode;
	isDestructive?: boolean;
}

export function ListRow({
	label,
	onPress,
	icon,
	description,
	value,
	accessory = <Icon name="chevron-right" tone="textSecondary" />,
	isDestructive,
	...roleProps
}: ListRowProps): ReactElement {
	return (
		<Touchable
			{...roleProps}
			aria-label={value === undefined ? label : `${label}, ${value}`}
			accessibilityHint={description}
			onPress={() => onPress()}
			style={styles.row}
		>
			{icon && <Icon name={icon} tone={isDestructive ? "danger" : "textSecondary"} />}
			<View style={styles.content}>
				<View style={styles.labels}>
					<AppText tone={isDestructive ? "danger" : "text"}>{label}</AppText>
					{description !== undefined && (
						<AppText variant="caption" tone="textSecondary">
							{description}
						</AppText>
					)}
				</View>
				{value !== undefined && (
					<AppText variant="caption" tone="textSecondary" style={styles.value}>
						{value}
					</AppText>
				)}
			</View>
			{accessory}
		</Touchable>
	);
}
