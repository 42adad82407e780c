import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { styles } from "./ReorderButtons.styles";

interface ReorderButtonsProps {
	axis: keyof typeof STEPS;
	index: number;
	itemCount: number;
	onMove(toIndex: number): void;
}

const STEPS = {
	horizontal: [
		{ offset: -1, icon: "arrow-left", labelKey: "tab.moveLeft" },
		{ offset: 1, icon: "arrow-right", labelKey: "tab.moveRight" },
	],
	vertical: [
		{ offset: -1, icon: "arrow-up", labelKey: "word.moveUp" },
		{ offset: 1, icon: "arrow-down", labelKey: "word.moveDown" },
	],
} as const;

/** Moves a tab or a word by one position per tap. */
export function ReorderButtons({ axis, index, itemCount, onMove }: ReorderButtonsProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	return (
		<View style={styles.row}>
			{STEPS[axis].map(({ offset, icon, labelKey }) => (
				<Button
					key={offset}
					variant="secondary"
					icon={icon}
					label={t(labelKey)}
					isDisabled={index + offset < 0 || index + offset >= itemCount}
					onPress={() => onMove(index + offset)}
					style={styles.button}
				/>
			))}
		</View>
	);
}
