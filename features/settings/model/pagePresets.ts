export const PAGE_PRESETS = [
	{ name: "cream", textColour: "#1E2230", bgColour: "#FBF7EC" },
	{ name: "white", textColour: "#14161B", bgColour: "#FFFFFF" },
	{ name: "blue", textColour: "#14233C", bgColour: "#DCEBFA" },
	{ name: "green", textColour: "#14291B", bgColour: "#DFF1DF" },
	{ name: "pink", textColour: "#35161D", bgColour: "#FBE3E4" },
	{ name: "dark", textColour: "#FFE07A", bgColour: "#1B1E26" },
] as const;
