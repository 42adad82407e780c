import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { Notice } from "./Notice";

const meta = {
	component: Notice,
	args: { message: "Each learner keeps their own work and settings." },
} satisfies Meta<typeof Notice>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Explanation: Story = {};
export const Failure: Story = { args: { isError: true, message: "That didn't work." } };
