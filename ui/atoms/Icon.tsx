import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { useColours } from "../theme/theme";
import type { TextTone } from "./AppText";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	tone?: TextTone;
	/** Overrides `tone`. */
	colour?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, tone = "text", colour }: IconProps): ReactElement {
	const colours = useColours();
	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
}
