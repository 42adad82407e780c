export interface ThemeColours {
	background: string;
	surface: string;
	surfaceRaised: string;
	border: string;
	text: string;
	textSecondary: string;
	/** A fill, always under `ON_TILE_COLOUR` text. */
	accent: string;
	accentText: string;
	danger: string;
	scrim: string;
}

/** Text and icons on the accent and on every tile colour. */
export const ON_TILE_COLOUR = "#14161B";

export const TILE_COLOURS = {
	orange: "#FFB98A",
	pink: "#FFADC9",
	purple: "#C8B0FF",
	blue: "#9AD4FF",
	green: "#8CE5C6",
	lime: "#D4F25A",
	yellow: "#FFE07A",
} as const;

export type TileColourName = keyof typeof TILE_COLOURS;

export const TILE_COLOUR_NAMES = Object.keys(TILE_COLOURS) as TileColourName[];

export const DARK_COLOURS: ThemeColours = {
	background: "#0F1115",
	surface: "#1A1D23",
	surfaceRaised: "#272B33",
	border: "#353A44",
	text: "#F3F4F0",
	textSecondary: "#A9AFBA",
	accent: TILE_COLOURS.lime,
	accentText: TILE_COLOURS.lime,
	danger: "#FF8A7A",
	scrim: "rgba(0, 0, 0, 0.45)",
};

export const LIGHT_COLOURS: ThemeColours = {
	background: "#F5F4EE",
	surface: "#FFFFFF",
	surfaceRaised: "#EAE9E1",
	border: "#D6D5CB",
	text: "#171A20",
	textSecondary: "#585E6A",
	accent: TILE_COLOURS.lime,
	accentText: "#456000",
	danger: "#B3261E",
	scrim: "rgba(15, 17, 21, 0.35)",
};
