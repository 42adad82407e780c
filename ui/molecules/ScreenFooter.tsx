import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { styles } from "./ScreenFooter.styles";

/** Holds a screen's main action below its scrolling body. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
	return <View style={styles.footer}>{children}</View>;
}
