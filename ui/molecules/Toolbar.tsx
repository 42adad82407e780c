import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { styles } from "./Toolbar.styles";

interface ToolbarProps {
	label: string;
	/** ToolbarButtons. */
	children: ReactNode;
}

export function Toolbar({ label, children }: ToolbarProps): ReactElement {
	return (
		<View role="toolbar" aria-label={label} style={styles.toolbar}>
			{children}
		</View>
	);
}
