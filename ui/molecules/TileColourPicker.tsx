import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { ON_TILE_COLOUR, TILE_COLOUR_NAMES, TILE_COLOURS } from "../tokens/colours";
import { styles } from "./TileColourPicker.styles";

interface TileColourPickerProps {
	/** A hex value from `TILE_COLOURS`. */
	colour: string;
	onChange(colour: string): void;
}

export function TileColourPicker({ colour, onChange }: TileColourPickerProps): ReactElement {
	const { t } = useTranslation("common");
	return (
		<View role="radiogroup" aria-label={t("colour")} style={styles.row}>
			{TILE_COLOUR_NAMES.map((name) => {
				const isSelected = TILE_COLOURS[name] === colour;
				return (
					<Touchable
						key={name}
						role="radio"
						aria-label={t(`colours.${name}`)}
						aria-checked={isSelected}
						onPress={() => onChange(TILE_COLOURS[name])}
						style={styles.target}
					>
						<View style={[styles.swatch, { backgroundColor: TILE_COLOURS[name] }]}>
							{isSelected && <Icon name="check" size={22} colour={ON_TILE_COLOUR} />}
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}
