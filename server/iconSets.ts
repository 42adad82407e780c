import { readFileSync } from "node:fs";

const ICON_SET_PATHS = {
	"game-icons": require.resolve("@iconify-json/game-icons/icons.json"),
	healthicons: require.resolve("@iconify-json/healthicons/icons.json"),
	mdi: require.resolve("@iconify-json/mdi/icons.json"),
};

export type IconSetName = keyof typeof ICON_SET_PATHS;

/** Iconify's JSON format. Each `body` is SVG markup for a square view box of side `width`. */
interface IconSet {
	width: number;
	icons: Record<string, { body: string; width?: number }>;
	aliases?: Record<string, { parent: string }>;
}

export interface Icon {
	body: string;
	viewBox: string;
}

/** Reads an icon set and returns a function that looks up its icons by name. */
export function readIconSet(setName: IconSetName): (iconName: string) => Icon | undefined {
	const { width, icons, aliases }: IconSet = JSON.parse(readFileSync(ICON_SET_PATHS[setName], "utf8"));
	return (iconName) => {
		const icon = icons[aliases?.[iconName]?.parent ?? iconName];
		const size = icon?.width ?? width;
		return icon && { body: icon.body, viewBox: `0 0 ${size} ${size}` };
	};
}
