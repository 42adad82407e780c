/** Renders the app icon and its transparent foreground from assets/nib.svg. */
import sharp from "sharp";
import { TILE_COLOURS } from "@/ui/tokens/colours";

const SOURCE_PATH = "assets/nib.svg";
const ICON_SIZE = 1024;
// Android masks adaptive icons to the central 66% of the foreground image.
const FOREGROUND_PADDING = 144;

async function main(): Promise<void> {
	await sharp(SOURCE_PATH)
		.resize(ICON_SIZE)
		.flatten({ background: TILE_COLOURS.lime })
		.toFile("assets/icon.png");
	await sharp(SOURCE_PATH)
		.resize(ICON_SIZE - 2 * FOREGROUND_PADDING)
		.extend({
			top: FOREGROUND_PADDING,
			bottom: FOREGROUND_PADDING,
			left: FOREGROUND_PADDING,
			right: FOREGROUND_PADDING,
			background: "transparent",
		})
		.toFile("assets/icon-foreground.png");
}

void main();
