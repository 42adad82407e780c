import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { IconButton } from "./IconButton";

const meta = { component: IconButton, args: { icon: "play", label: "Play", onPress: fn() } } satisfies Meta<
	typeof IconButton
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};
export const Raised: Story = { args: { variant: "raised" } };
export const Accent: Story = { args: { variant: "accent" } };
