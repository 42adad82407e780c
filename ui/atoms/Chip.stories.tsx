import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Chip } from "./Chip";

const meta = { component: Chip, args: { label: "Documents", onPress: fn() } } satisfies Meta<typeof Chip>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Unselected: Story = { args: { isSelected: false } };
export const Selected: Story = { args: { isSelected: true } };
export const Action: Story = { args: { icon: "sort-alphabetical-ascending", label: "Sort" } };
