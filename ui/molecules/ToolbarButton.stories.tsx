import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ToolbarButton } from "./ToolbarButton";

const meta = {
	component: ToolbarButton,
	args: { icon: "lightbulb-on-outline", label: "Predict", onPress: fn() },
} satisfies Meta<typeof ToolbarButton>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Inactive: Story = {};
export const Active: Story = { args: { isActive: true } };
