import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ChipGroup } from "./ChipGroup";

const meta = {
	component: ChipGroup,
	args: {
		label: "Subject",
		options: ["All", "Geography", "Science", "English", "History"].map((label) => ({ value: label, label })),
		value: "All",
		onChange: fn(),
	},
} satisfies Meta<typeof ChipGroup>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Subjects: Story = {};
