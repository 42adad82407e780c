import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { TILE_COLOURS } from "../tokens/colours";
import { IconTile } from "./IconTile";

const meta = {
	component: IconTile,
	args: { icon: "text-box-outline", colour: TILE_COLOURS.lime },
} satisfies Meta<typeof IconTile>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Small: Story = {};
export const Large: Story = { args: { size: 72 } };
