import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { LineChart, type LineChartProps } from "react-native-chart-kit/v2";
import { useColours } from "@/ui/theme/theme";
import { INTERFACE_FONTS } from "@/ui/tokens/typography";

type ThemedLineChartProps<Point extends Record<string, number>> = Pick<
	LineChartProps<Point>,
	"data" | "xKey" | "series" | "yDomain" | "formatXLabel" | "formatYLabel" | "showDots" | "legend"
> & {
	/** What a screen reader says in place of the drawing. */
	description: string;
};

const CHART_HEIGHT = 200;

export function ThemedLineChart<Point extends Record<string, number>>({
	description,
	...chartProps
}: ThemedLineChartProps<Point>): ReactElement {
	const colours = useColours();
	const [width, setWidth] = useState(0);
	return (
		<View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={{ minHeight: CHART_HEIGHT }}>
			{width > 0 && (
				<LineChart
					{...chartProps}
					accessibilityLabel={description}
					width={width}
					height={CHART_HEIGHT}
					curve="monotone"
					showHorizontalGridLines
					labelStrategy="skip"
					labelMinGap={28}
					theme={{
						background: colours.surface,
						plotBackground: colours.surface,
						grid: colours.border,
						axis: colours.border,
						text: colours.text,
						mutedText: colours.textSecondary,
						typography: { fontFamily: INTERFACE_FONTS.regular, axisLabelSize: 12, legendLabelSize: 13 },
					}}
				/>
			)}
		</View>
	);
}
