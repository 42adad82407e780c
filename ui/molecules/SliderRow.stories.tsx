import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SliderRow } from "./SliderRow";

const meta = {
	component: SliderRow,
	args: { label: "Speed", value: 1, valueText: "1.0×", min: 0.5, max: 2, step: 0.1, onChange: fn() },
} satisfies Meta<typeof SliderRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Speed: Story = {};
