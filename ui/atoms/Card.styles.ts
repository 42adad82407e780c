import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colours.surface },
	withoutBottomPadding: { paddingBottom: 0 },
}));
