import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { TILE_COLOURS } from "../tokens/colours";
import { INTERFACE_FONTS } from "../tokens/typography";
import { WordTile } from "./WordTile";

const meta = {
	component: WordTile,
	args: {
		word: "pressure",
		font: {
			regularFamily: INTERFACE_FONTS.regular,
			boldFamily: INTERFACE_FONTS.semibold,
			characterWidthEm: 0.58,
		},
		onPress: fn(),
		onSpeak: fn(),
	},
} satisfies Meta<typeof WordTile>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Prediction: Story = { args: { prefixLength: 3 } };
export const BarWord: Story = { args: { tileColour: TILE_COLOURS.orange } };
export const WithoutSpeech: Story = { args: { onSpeak: undefined } };
