import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useStyles } from "./Card.styles";

interface CardProps extends ViewProps {
	/** Drops the bottom padding, because list rows bring their own. */
	endsWithRows?: boolean;
}

export function Card({ endsWithRows, style, ...viewProps }: CardProps): ReactElement {
	const styles = useStyles();
	return <View {...viewProps} style={[styles.card, endsWithRows && styles.withoutBottomPadding, style]} />;
}
