import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useBackButton } from "@/platform/useBackButton";
import type { TextTarget } from "@/shared/text/TextTarget";
import { Icon } from "@/ui/atoms/Icon";
import { useColours } from "@/ui/theme/theme";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import type { PanelFrame } from "../hooks/usePanelFrame";
import { getPanelLayout, HANDLE_OVERHANG, moveFrame, resizeFrame } from "../model/panelFrame";
import { useStyles } from "./FloatingFrame.styles";
import { type Adjustment, FrameButtons } from "./FrameButtons";
import { FrameHandle } from "./FrameHandle";

interface FloatingFrameProps {
	panelFrame: PanelFrame;
	/** Typing in it closes the move and resize buttons. */
	target: TextTarget;
	children: ReactNode;
}

/** The predictor's card with its handles. A tap on a handle shows buttons that do the same as dragging it. */
export function FloatingFrame({ panelFrame, target, children }: FloatingFrameProps): ReactElement {
	const { t } = useTranslation(["prediction", "common"]);
	const styles = useStyles();
	const colours = useColours();
	const [adjustment, setAdjustment] = useState<Adjustment | null>(null);
	useBackButton(adjustment !== null, () => setAdjustment(null));
	useEffect(() => {
		if (!adjustment) return;
		const initialContext = target.getCaretContext();
		return target.subscribe(() => {
			if (target.getCaretContext() !== initialContext) setAdjustment(null);
		});
	}, [adjustment, target]);

	const { area, liveFrame } = panelFrame;
	const hasHeader = getPanelLayout(area) === "full";
	const frameStyle = useAnimatedStyle(() => {
		const { x, y, w, h } = liveFrame.get();
		return { left: x, top: y - HANDLE_OVERHANG, width: w, height: h + HANDLE_OVERHANG };
	});

	return (
		<Animated.View style={[styles.frame, frameStyle]}>
			<View
				role="region"
				aria-label={t("panel")}
				style={[styles.card, hasHeader ? styles.fullCard : styles.rowCard]}
			>
				{adjustment ? (
					<FrameButtons adjustment={hasHeader ? adjustment : "move"} panelFrame={panelFrame} />
				) : (
					children
				)}
			</View>
			<FrameHandle
				label={t("frame.move")}
				panelFrame={panelFrame}
				transformFrame={moveFrame}
				isExpanded={adjustment === "move"}
				onPress={() => setAdjustment(adjustment === "move" ? null : "move")}
				style={hasHeader ? styles.headerMoveHandle : styles.rowMoveHandle}
			>
				{hasHeader ? (
					<View style={[styles.headerMark, styles.grip]} />
				) : (
					<Icon
						name={adjustment ? "check" : "drag-vertical"}
						colour={adjustment ? colours.accentText : colours.textSecondary}
					/>
				)}
			</FrameHandle>
			{hasHeader && (
				<FrameHandle
					label={adjustment ? t("common:done") : t("frame.resize")}
					panelFrame={panelFrame}
					transformFrame={resizeFrame}
					isExpanded={adjustment !== null}
					onPress={() => setAdjustment(adjustment ? null : "resize")}
					style={styles.resizeHandle}
				>
					<View style={[styles.headerMark, adjustment && styles.doneMark]}>
						<Icon
							name={adjustment ? "check" : "arrow-expand"}
							size={16}
							colour={adjustment ? ON_TILE_COLOUR : colours.textSecondary}
						/>
					</View>
				</FrameHandle>
			)}
		</Animated.View>
	);
}
