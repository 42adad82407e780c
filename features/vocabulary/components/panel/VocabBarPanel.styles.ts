import { createThemedStyles } from "@/ui/theme/theme";

export const useStyles = createThemedStyles((colours) => ({
	panel: { backgroundColor: colours.surface },
}));
