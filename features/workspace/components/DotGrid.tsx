import { memo, type ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useSettings } from "@/shared/settings/useSettings";
import type { Size } from "@/shared/workspace/model/geometry";
import type { Viewport } from "@/shared/workspace/model/viewport";
import { styles } from "./DotGrid.styles";

interface DotGridProps {
	viewport: SharedValue<Viewport>;
	screenSize: Size;
}

const DOT_SPACING = 18;
const DOT_LENGTH = 0.1;

/** Drawn once at screen size, and transformed so that it seems endless. Its spacing halves each time the zoom doubles. */
export const DotGrid = memo(function DotGrid({ viewport, screenSize }: DotGridProps): ReactElement {
	const textColour = useSettings((settings) => settings.textColour);
	const gridStyle = useAnimatedStyle(() => {
		const { x, y, scale } = viewport.get();
		const gridScale = scale / 2 ** Math.floor(Math.log2(scale));
		const spacing = DOT_SPACING * gridScale;
		const translateX = x - Math.ceil(x / spacing) * spacing;
		const translateY = y - Math.ceil(y / spacing) * spacing;
		return { transform: [{ translateX }, { translateY }, { scale: gridScale }] };
	}, [viewport]);

	const width = (Math.ceil(screenSize.w / DOT_SPACING) + 1) * DOT_SPACING;
	const rowCount = Math.ceil(screenSize.h / DOT_SPACING) + 1;
	const rows = Array.from({ length: rowCount }, (_, rowIndex) => `M1 ${rowIndex * DOT_SPACING + 1}h${width}`);
	return (
		<Animated.View style={[styles.grid, gridStyle]}>
			<Svg aria-hidden width={width} height={rowCount * DOT_SPACING}>
				<Path
					d={rows.join("")}
					stroke={textColour}
					strokeOpacity={0.16}
					strokeWidth={1.4}
					strokeLinecap="round"
					strokeDasharray={[DOT_LENGTH, DOT_SPACING - DOT_LENGTH]}
				/>
			</Svg>
		</Animated.View>
	);
});
