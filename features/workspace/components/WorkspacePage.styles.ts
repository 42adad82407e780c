import { createThemedStyles } from "@/ui/theme/theme";
import { RADIUS } from "@/ui/tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	page: {
		flex: 1,
		overflow: "hidden",
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		boxShadow: `0 0 0 1px ${colours.border}`,
	},
}));
