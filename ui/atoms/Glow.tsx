import { type ReactElement, use, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { ColourSchemeContext } from "../theme/theme";
import { TILE_COLOURS } from "../tokens/colours";
import { styles } from "./Glow.styles";

/** The radial gradient in a screen's top right corner. */
export function Glow(): ReactElement {
	const gradientId = useId();
	const centreOpacity = use(ColourSchemeContext) === "dark" ? 0.19 : 0.45;
	return (
		<View aria-hidden style={styles.glow}>
			<Svg width="100%" height="100%">
				<Defs>
					<RadialGradient id={gradientId} cx="100%" cy="0%" r="100%">
						<Stop offset="0" stopColor={TILE_COLOURS.lime} stopOpacity={centreOpacity} />
						<Stop offset="1" stopColor={TILE_COLOURS.lime} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}
