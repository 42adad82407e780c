/** Family names under which `shared/fonts` loads Lexend. Each weight is its own family, so styles never set fontWeight. */
export const INTERFACE_FONTS = {
	regular: "Lexend-Regular",
	medium: "Lexend-Medium",
	semibold: "Lexend-SemiBold",
} as const;

export const TEXT_VARIANTS = {
	title: { fontFamily: INTERFACE_FONTS.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
	subtitle: { fontFamily: INTERFACE_FONTS.semibold, fontSize: 24, lineHeight: 31, letterSpacing: -0.2 },
	heading: { fontFamily: INTERFACE_FONTS.semibold, fontSize: 19, lineHeight: 25 },
	strong: { fontFamily: INTERFACE_FONTS.medium, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: INTERFACE_FONTS.regular, fontSize: 16, lineHeight: 22 },
	label: { fontFamily: INTERFACE_FONTS.medium, fontSize: 14, lineHeight: 19 },
	caption: { fontFamily: INTERFACE_FONTS.regular, fontSize: 13.5, lineHeight: 18 },
	toolbar: { fontFamily: INTERFACE_FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
