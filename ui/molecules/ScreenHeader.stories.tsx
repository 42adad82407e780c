import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { ScreenHeader } from "./ScreenHeader";

const meta = { component: ScreenHeader, args: { title: "Why volcanoes erupt", onBack: fn() } } satisfies Meta<
	typeof ScreenHeader
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};
export const WithStatus: Story = { args: { subtitle: "Saved · 214 words", onRename: fn() } };
