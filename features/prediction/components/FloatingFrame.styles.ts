import { createThemedStyles } from "@/ui/theme/theme";
import { DARK_COLOURS } from "@/ui/tokens/colours";
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS } from "@/ui/tokens/layout";
import { HANDLE_OVERHANG, HEADER_HEIGHT, PANEL_PADDING } from "../model/panelFrame";

export const useStyles = createThemedStyles((colours) => ({
	frame: { position: "absolute", pointerEvents: "box-none" },
	card: {
		flex: 1,
		marginTop: HANDLE_OVERHANG,
		padding: PANEL_PADDING,
		borderRadius: RADIUS.word + PANEL_PADDING,
		backgroundColor: colours === DARK_COLOURS ? colours.background : colours.surface,
		boxShadow: FLOATING_SHADOW,
	},
	fullCard: { paddingTop: HEADER_HEIGHT },
	rowCard: { paddingLeft: MIN_TARGET_SIZE },
	headerMoveHandle: {
		position: "absolute",
		top: 0,
		left: MIN_TARGET_SIZE,
		right: MIN_TARGET_SIZE,
		height: MIN_TARGET_SIZE,
	},
	rowMoveHandle: { position: "absolute", top: HANDLE_OVERHANG, bottom: 0, left: 0, width: MIN_TARGET_SIZE },
	resizeHandle: { position: "absolute", top: 0, right: 0, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
	headerMark: { marginTop: HANDLE_OVERHANG, borderRadius: RADIUS.pill },
	grip: { width: 40, height: 4, backgroundColor: colours.textSecondary, opacity: 0.75 },
	doneMark: { paddingHorizontal: PANEL_PADDING, paddingVertical: 1, backgroundColor: colours.accent },
}));
