import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { OptionRow } from "./OptionRow";

const meta = {
	component: OptionRow,
	args: { role: "radio", label: "British", isSelected: true, onPress: fn() },
} satisfies Meta<typeof OptionRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Radio: Story = {};
export const Checkbox: Story = { args: { role: "checkbox" } };
