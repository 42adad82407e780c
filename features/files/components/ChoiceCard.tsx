import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon, type IconName } from "@/ui/atoms/Icon";
import { IconTile } from "@/ui/atoms/IconTile";
import { Touchable } from "@/ui/atoms/Touchable";
import { useStyles } from "./ChoiceCard.styles";

interface ChoiceCardProps {
	icon: IconName;
	colour: string;
	label: string;
	description: string;
	onPress(): void;
}

export function ChoiceCard({ icon, colour, label, description, onPress }: ChoiceCardProps): ReactElement {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			accessibilityHint={description}
			onPress={() => onPress()}
			style={styles.card}
		>
			<IconTile icon={icon} colour={colour} />
			<View style={styles.labels}>
				<AppText variant="strong">{label}</AppText>
				<AppText variant="caption" tone="textSecondary">
					{description}
				</AppText>
			</View>
			<Icon name="chevron-right" tone="textSecondary" />
		</Touchable>
	);
}
