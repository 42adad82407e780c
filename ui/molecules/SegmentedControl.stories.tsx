import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SegmentedControl } from "./SegmentedControl";

const meta = {
	component: SegmentedControl,
	args: {
		label: "Accent",
		options: [
			{ value: "US", label: "American" },
			{ value: "UK", label: "British" },
			{ value: "AU", label: "Australian" },
		],
		value: "UK",
		onChange: fn(),
	},
} satisfies Meta<typeof SegmentedControl>;
export default meta;

type Story = StoryObj<typeof meta>;

export const ThreeOptions: Story = {};
