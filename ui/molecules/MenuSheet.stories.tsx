import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { MenuSheet } from "./MenuSheet";

const meta = {
	component: MenuSheet,
	args: {
		isVisible: true,
		title: "Volcanoes",
		onClose: fn(),
		actions: [
			{ icon: "pencil-outline", label: "Rename", onPress: fn() },
			{ icon: "trash-can-outline", label: "Delete", isDestructive: true, onPress: fn() },
		],
	},
} satisfies Meta<typeof MenuSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
