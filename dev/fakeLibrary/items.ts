import type { LibraryFile } from "@/api/contract/library";
import { TILE_COLOURS } from "@/ui/tokens/colours";

const { blue, green, lime, orange, pink, purple } = TILE_COLOURS;

export const FAKE_LIBRARY_FILES: LibraryFile[] = [
	{
		id: "vb-volcanoes",
		type: "vocabbar",
		title: "Volcanoes",
		subject: "Geography",
		ageBand: "11-14",
		version: 2,
		description: "Words to describe how a volcano works and what happens in an eruption.",
		icon: "volcano-outline",
		colour: orange,
		tabs: [
			{ name: "Inside", colour: orange, words: ["magma", "magma chamber", "mantle", "crust", "crater"] },
			{ name: "Eruptions", colour: pink, words: ["lava", "ash cloud", "erupt", "water vapour"] },
		],
	},
	{
		id: "vb-macbeth",
		type: "vocabbar",
		title: "Macbeth",
		subject: "English",
		ageBand: "14-16",
		version: 1,
		description: "The characters and themes of Shakespeare's tragedy.",
		icon: "drama-masks",
		colour: purple,
		tabs: [
			{ name: "Characters", colour: purple, words: ["Macbeth", "Lady Macbeth", "Banquo"] },
			{ name: "Themes", colour: green, words: ["ambition", "guilt", "honour"] },
		],
	},
	{
		id: "vb-work-emails",
		type: "vocabbar",
		title: "Work emails",
		subject: "Work and life",
		ageBand: "adult",
		version: 1,
		description: "Ways to open and close an email at work.",
		icon: "email-outline",
		colour: blue,
		tabs: [{ name: "Phrases", colour: blue, words: ["Thank you for your email", "Kind regards"] }],
	},
	{
		id: "ws-essay-plan",
		type: "workspace",
		title: "Essay plan",
		subject: "Writing",
		ageBand: "11-14",
		version: 1,
		description: "Plan how your essay starts and ends.",
		icon: "file-tree-outline",
		colour: lime,
		cells: [
			{ id: "question", text: "My question", colour: lime, x: 0, y: 50, w: 160, h: 64, locked: false },
			{ id: "introduction", text: "Introduction", colour: blue, x: 220, y: 0, w: 160, h: 64, locked: true },
			{ id: "conclusion", text: "Conclusion", colour: pink, x: 220, y: 100, w: 160, h: 64, locked: true },
		],
		links: [
			{ fromCellId: "question", toCellId: "introduction" },
			{ fromCellId: "question", toCellId: "conclusion" },
		],
	},
];
