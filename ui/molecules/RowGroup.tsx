import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useStyles } from "./RowGroup.styles";

interface RowGroupProps {
	children: ReactNode;
	/** Omits the card, for rows on a sheet. */
	isPlain?: boolean;
}

/** Stacks rows with a divider between each pair. */
export function RowGroup({ children, isPlain }: RowGroupProps): ReactElement {
	const styles = useStyles();
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<View style={!isPlain && styles.card}>
			{rows.map((row, index) => (
				<View key={row.key} style={index > 0 && styles.divider}>
					{row}
				</View>
			))}
		</View>
	);
}
