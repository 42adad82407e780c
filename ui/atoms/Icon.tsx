import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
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

/** Decorative: the control around it carries the label. Memoised, because suggestion tiles render on every key. */
export const Icon = memo(function Icon({ name, size = 24, tone = "text", colour }: IconProps): ReactElement {
	const colours = useColours();
	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
});
