import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SearchField } from "./SearchField";

const meta = {
	component: SearchField,
	args: { label: "Search a topic or a word", query: "", onChange: fn() },
} satisfies Meta<typeof SearchField>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Filled: Story = { args: { query: "magma" } };
