import type { ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useSettings } from "@/shared/settings/useSettings";
import { LINK_OPACITY } from "@/shared/workspace/cellAppearance";
import type { Size } from "@/shared/workspace/model/geometry";
import { createLinkPath, LINK_WIDTH, needsArrowheads } from "@/shared/workspace/model/linkPath";
import type { Viewport } from "@/shared/workspace/model/viewport";
import type { CellLayouts } from "../model/cellDrag";
import type { MapLink } from "../model/mindMap";

interface LinkLayerProps {
	links: readonly MapLink[];
	layouts: SharedValue<CellLayouts>;
	viewport: SharedValue<Viewport>;
	screenSize: Size;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MIN_STROKE_WIDTH = 0.75;

/** Draws every link as one path in screen points. Android backs an Svg with a bitmap, so it is only as large as the screen. */
export function LinkLayer({ links, layouts, viewport, screenSize }: LinkLayerProps): ReactElement {
	const textColour = useSettings((settings) => settings.textColour);
	const hasArrowheads = needsArrowheads(links);
	const pathProps = useAnimatedProps(
		() => ({
			d: createLinkPath(links, layouts.get(), viewport.get(), hasArrowheads),
			strokeWidth: Math.max(MIN_STROKE_WIDTH, LINK_WIDTH * viewport.get().scale),
		}),
		[links, layouts, viewport, hasArrowheads],
	);
	return (
		<Svg aria-hidden pointerEvents="none" width={screenSize.w} height={screenSize.h}>
			<AnimatedPath
				animatedProps={pathProps}
				fill="none"
				stroke={textColour}
				strokeOpacity={LINK_OPACITY}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	);
}
