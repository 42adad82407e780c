import { createThemedStyles } from "../theme/theme";
import { RADIUS, SPACING } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	card: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colours.surface },
	divider: { borderTopWidth: 1, borderTopColor: colours.border },
}));
