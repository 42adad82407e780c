import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { TextField } from "./TextField";

const meta = { component: TextField, args: { label: "Name", defaultValue: "Volcanoes" } } satisfies Meta<
	typeof TextField
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithHint: Story = { args: { hint: "9 of 60 letters" } };
export const WithError: Story = { args: { error: "That is too long." } };
export const Multiline: Story = { args: { multiline: true } };
