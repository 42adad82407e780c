import type { ReactElement } from "react";
import { Icon } from "./Icon";

export interface SelectionMarkProps {
	role: "radio" | "checkbox";
	isSelected: boolean;
}

const ICONS = {
	radio: { selected: "check-circle", unselected: "circle-outline" },
	checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
} as const;

export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
	return isSelected ? (
		<Icon name={ICONS[role].selected} tone="accentText" />
	) : (
		<Icon name={ICONS[role].unselected} tone="textSecondary" />
	);
}
