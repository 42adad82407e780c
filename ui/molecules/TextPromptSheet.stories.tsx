import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { TextPromptSheet } from "./TextPromptSheet";

const meta = {
	component: TextPromptSheet,
	args: {
		isVisible: true,
		title: "Rename",
		label: "Name",
		initialValue: "Volcanoes",
		maxLength: 60,
		onSubmit: fn(),
		onClose: fn(),
	},
} satisfies Meta<typeof TextPromptSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
export const TooLong: Story = { args: { maxLength: 5 } };
