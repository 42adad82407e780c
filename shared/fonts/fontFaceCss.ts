import { fromByteArray } from "base64-js";
import type { AssetReader } from "@/platform/AssetReader";
import type { FontId } from "../settings/settings";
import { FONT_ASSETS, type FontFamily, WRITER_FONTS } from "./fonts";

/**
 * Returns regular and bold `@font-face` rules named `cssFamily`, with the font data inline:
 * WebViews and the print renderer cannot reach the fonts that expo-font loads.
 */
export async function loadFontFaceCss(
	assetReader: AssetReader,
	fontId: FontId,
	cssFamily: string,
): Promise<string> {
	async function loadRule(family: FontFamily, weight: number): Promise<string> {
		const base64 = fromByteArray(await assetReader.readBytes(FONT_ASSETS[family]));
		return `@font-face{font-family:"${cssFamily}";font-weight:${weight};src:url(data:font/sfnt;base64,${base64})}`;
	}

	const { regularFamily, boldFamily } = WRITER_FONTS[fontId];
	const rules = await Promise.all([loadRule(regularFamily, 400), loadRule(boldFamily, 700)]);
	return rules.join("\n");
}
