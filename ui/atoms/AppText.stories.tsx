import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { AppText } from "./AppText";

const meta = { component: AppText, args: { children: "Why volcanoes erupt" } } satisfies Meta<typeof AppText>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Body: Story = {};
export const Title: Story = { args: { variant: "title" } };
export const Heading: Story = { args: { variant: "heading" } };
export const Caption: Story = { args: { variant: "caption", tone: "textSecondary" } };
