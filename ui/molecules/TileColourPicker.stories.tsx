import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { TILE_COLOURS } from "../tokens/colours";
import { TileColourPicker } from "./TileColourPicker";

const meta = {
	component: TileColourPicker,
	args: { colour: TILE_COLOURS.orange, onChange: fn() },
} satisfies Meta<typeof TileColourPicker>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Orange: Story = {};
