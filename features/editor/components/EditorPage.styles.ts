import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	page: { flex: 1, overflow: "hidden" },
	topCorners: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	bottomCorners: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
	outline: { position: "absolute", inset: 0, borderWidth: 1, borderColor: colours.border },
	failure: { position: "absolute", inset: 0, justifyContent: "center", backgroundColor: colours.surface },
}));
