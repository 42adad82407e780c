import { AtkinsonHyperlegible_400Regular } from "@expo-google-fonts/atkinson-hyperlegible/400Regular";
import { AtkinsonHyperlegible_700Bold } from "@expo-google-fonts/atkinson-hyperlegible/700Bold";
import { Lexend_400Regular } from "@expo-google-fonts/lexend/400Regular";
import { Lexend_500Medium } from "@expo-google-fonts/lexend/500Medium";
import { Lexend_600SemiBold } from "@expo-google-fonts/lexend/600SemiBold";
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_700Bold } from "@expo-google-fonts/lora/700Bold";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import openDyslexicBold from "open-dyslexic/otf/OpenDyslexic-Bold.otf";
import openDyslexicRegular from "open-dyslexic/otf/OpenDyslexic-Regular.otf";
import type { WordFont } from "@/ui/molecules/wordLayout";
import { INTERFACE_FONTS } from "@/ui/tokens/typography";
import type { FontId } from "../settings/settings";

/** Asset IDs by font family name. */
export const FONT_ASSETS = {
	[INTERFACE_FONTS.regular]: Lexend_400Regular,
	[INTERFACE_FONTS.medium]: Lexend_500Medium,
	[INTERFACE_FONTS.semibold]: Lexend_600SemiBold,
	"Atkinson-Regular": AtkinsonHyperlegible_400Regular,
	"Atkinson-Bold": AtkinsonHyperlegible_700Bold,
	"OpenDyslexic-Regular": openDyslexicRegular,
	"OpenDyslexic-Bold": openDyslexicBold,
	"OpenSans-Regular": OpenSans_400Regular,
	"OpenSans-Bold": OpenSans_700Bold,
	"Lora-Regular": Lora_400Regular,
	"Lora-Bold": Lora_700Bold,
} as const;

export type FontFamily = keyof typeof FONT_ASSETS;

export interface WriterFont extends WordFont {
	regularFamily: FontFamily;
	boldFamily: FontFamily;
}

export const WRITER_FONTS: Record<FontId, WriterFont> = {
	atkinson: { regularFamily: "Atkinson-Regular", boldFamily: "Atkinson-Bold", characterWidthEm: 0.52 },
	lexend: {
		regularFamily: INTERFACE_FONTS.regular,
		boldFamily: INTERFACE_FONTS.semibold,
		characterWidthEm: 0.58,
	},
	openDyslexic: {
		regularFamily: "OpenDyslexic-Regular",
		boldFamily: "OpenDyslexic-Bold",
		characterWidthEm: 0.72,
	},
	sans: { regularFamily: "OpenSans-Regular", boldFamily: "OpenSans-Bold", characterWidthEm: 0.58 },
	serif: { regularFamily: "Lora-Regular", boldFamily: "Lora-Bold", characterWidthEm: 0.55 },
};
