import { createThemedStyles } from "../theme/theme";
import { RADIUS } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
	plain: {},
	surface: { backgroundColor: colours.surface },
	raised: { backgroundColor: colours.surfaceRaised },
	accent: { backgroundColor: colours.accent },
}));
