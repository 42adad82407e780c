import { createThemedStyles } from "../theme/theme";
import { ON_TILE_COLOUR } from "../tokens/colours";
import { RADIUS } from "../tokens/layout";

export const useStyles = createThemedStyles((colours) => ({
	track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colours.border },
	trackOn: { backgroundColor: colours.accent },
	thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colours.textSecondary },
	thumbOn: { backgroundColor: ON_TILE_COLOUR },
}));
