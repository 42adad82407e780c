import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { type IconSetName, readIconSet } from "../iconSets";
import { isSuitableEmoji, readAllowedIcons } from "./suitability";

const OPENMOJI_DIRECTORY = path.dirname(require.resolve("openmoji/package.json"));
const ICON_COLOUR = "#1E2230";

export interface Picture {
	id: string;
	title: string;
	keywords: string;
	credit: string;
	readSvg(): Promise<Buffer>;
}

/** A record of openmoji/data/openmoji.json. */
export interface Emoji {
	hexcode: string;
	group: string;
	subgroups: string;
	annotation: string;
	tags: string;
	openmoji_tags: string;
	skintone: number | string;
}

function readEmojiPictures(): Picture[] {
	const emojis: Emoji[] = JSON.parse(
		readFileSync(path.join(OPENMOJI_DIRECTORY, "data/openmoji.json"), "utf8"),
	);
	return emojis
		.filter((emoji) => !emoji.skintone && isSuitableEmoji(emoji))
		.map((emoji) => ({
			id: `openmoji-${emoji.hexcode.toLowerCase()}`,
			title: emoji.annotation,
			keywords: `${emoji.tags} ${emoji.openmoji_tags}`,
			credit: "OpenMoji, CC BY-SA 4.0",
			readSvg: () => readFile(path.join(OPENMOJI_DIRECTORY, "color/svg", `${emoji.hexcode}.svg`)),
		}));
}

function readIconPictures(setName: IconSetName, credit: string): Picture[] {
	const findIcon = readIconSet(setName);
	return readAllowedIcons(setName).map(({ name, keywords }) => {
		const icon = findIcon(name);
		if (!icon) throw new Error(`The icon set ${setName} has no icon named ${name}`);
		const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${icon.viewBox}" color="${ICON_COLOUR}">${icon.body}</svg>`;
		return {
			id: `${setName}-${name}`,
			title: name.replace(/-?\d+$/, "").replaceAll("-", " "),
			keywords,
			credit,
			readSvg: async () => Buffer.from(svg),
		};
	});
}

/** Returns every picture that suits an 11-year-old, with the coloured set first. */
export function readPictures(): Picture[] {
	return [
		...readEmojiPictures(),
		...readIconPictures("game-icons", "Game-icons.net, CC BY 3.0"),
		...readIconPictures("healthicons", "Health Icons, MIT licence"),
	];
}
