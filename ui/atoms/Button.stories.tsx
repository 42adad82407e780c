import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { Button } from "./Button";

const meta = { component: Button, args: { label: "New document", onPress: fn() } } satisfies Meta<
	typeof Button
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Primary: Story = { args: { icon: "plus" } };
export const Secondary: Story = { args: { variant: "secondary" } };
export const Outline: Story = { args: { variant: "outline" } };
export const Link: Story = { args: { variant: "link" } };
export const Danger: Story = { args: { variant: "danger", label: "Delete" } };
export const Disabled: Story = { args: { isDisabled: true } };
export const Busy: Story = { args: { isBusy: true } };
