import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	card: { borderRadius: RADIUS.card, backgroundColor: colours.surface },
}));
