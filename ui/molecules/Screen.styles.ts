import { createThemedStyles } from "../theme/theme";
import { MAX_CONTENT_WIDTH } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	screen: { flex: 1, alignItems: "center", backgroundColor: colours.background },
	content: { flex: 1, width: "100%" },
	limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
}));
