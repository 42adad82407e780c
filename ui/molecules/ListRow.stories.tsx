import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ListRow } from "./ListRow";

const meta = {
	component: ListRow,
	args: { icon: "format-font", label: "Font", onPress: fn() },
} satisfies Meta<typeof ListRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithValue: Story = { args: { value: "Lexend, 20" } };
export const Destructive: Story = {
	args: { icon: "trash-can-outline", label: "Delete", isDestructive: true, accessory: null },
};
