import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import type { ReaderSession } from "../hooks/useReaderSession";
import { DEFAULT_SPLIT_FRACTION, getNextSplitPreset, getSplitLayout } from "../model/splitLayout";
import { SplitDivider } from "./SplitDivider";
import { WorksheetPane, type WorksheetPaneActions } from "./WorksheetPane";
import { useStyles } from "./WorksheetSplit.styles";

interface WorksheetSplitProps extends WorksheetPaneActions {
	reader: ReaderSession | null;
	isOpen: boolean;
	/** Shrinks a worksheet above the page to its minimum, while a sheet covers the lower part of the page. */
	isPageExpanded: boolean;
	/** The writer's page. */
	children: ReactNode;
}

/** Lays out the worksheet and the writer's page. Only styles change between layouts, so neither WebView restarts. */
export function WorksheetSplit({
	reader,
	isOpen,
	isPageExpanded,
	children,
	...paneActions
}: WorksheetSplitProps): ReactElement {
	const styles = useStyles();
	const { isFullScreen } = paneActions;
	const windowSize = useWindowDimensions();
	const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
	const [fraction, setFraction] = useState(DEFAULT_SPLIT_FRACTION);
	const isSideBySide = useIsWideLayout();
	const { worksheetSize, hasControls } = getSplitLayout({
		width,
		height,
		isSideBySide,
		fraction: isPageExpanded && !isSideBySide ? 0 : fraction,
	});

	const divider = isOpen && !isFullScreen && (
		<SplitDivider
			isSideBySide={isSideBySide}
			size={worksheetSize}
			onResize={(size) => setFraction(size / (isSideBySide ? width : height))}
			onTap={() => setFraction(getNextSplitPreset)}
		/>
	);
	const splitStyle = isSideBySide
		? [styles.sidePane, { width: worksheetSize }]
		: [styles.topPane, !hasControls && styles.gapBelow, { height: worksheetSize }];
	return (
		<View
			onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
			style={[styles.fill, isSideBySide && styles.row]}
		>
			{reader && (
				<View
					aria-hidden={!isOpen}
					collapsable={false}
					style={[isFullScreen ? styles.fill : splitStyle, !isOpen && styles.hidden]}
				>
					<WorksheetPane
						reader={reader}
						hasControls={hasControls || isFullScreen}
						divider={!isSideBySide && divider}
						{...paneActions}
					/>
				</View>
			)}
			<View aria-hidden={isFullScreen} collapsable={false} style={isFullScreen ? styles.hidden : styles.fill}>
				{children}
			</View>
			{isSideBySide && divider}
		</View>
	);
}
