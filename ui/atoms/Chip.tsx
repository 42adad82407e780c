import type { ReactElement } from "react";
import { useColours } from "../theme/theme";
import { AppText } from "./AppText";
import { useStyles } from "./Chip.styles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
	label: string;
	onPress(): void;
	icon?: IconName;
	/** When defined, the chip is a radio option instead of a button. */
	isSelected?: boolean;
	/** For a chip on a card or a sheet. */
	isRaised?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isRaised }: ChipProps): ReactElement {
	const styles = useStyles();
	const colours = useColours();
	const labelColour = isSelected ? colours.background : colours.text;
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-label={label}
			aria-checked={isSelected}
			onPress={() => onPress()}
			style={[styles.chip, isRaised && styles.raised, isSelected && styles.selected]}
		>
			{icon && <Icon name={icon} size={18} colour={labelColour} />}
			<AppText variant="label" colour={labelColour} style={styles.label}>
				{label}
			</AppText>
		</Touchable>
	);
}
