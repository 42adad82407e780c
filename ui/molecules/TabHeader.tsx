import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../atoms/AppText";
import { styles } from "./TabHeader.styles";

interface TabHeaderProps {
	title: string;
	/** Round buttons at the trailing edge. */
	children?: ReactNode;
}

/** The large title of a top-level tab. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<AppText role="heading" variant="title" style={styles.title}>
				{title}
			</AppText>
			{children}
		</View>
	);
}
