import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { AppText } from "./AppText";
import { Card } from "./Card";

const meta = {
	component: Card,
	args: { children: <AppText>This is how my writing looks.</AppText> },
} satisfies Meta<typeof Card>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithText: Story = {};
