import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { LoadingState } from "./LoadingState";

const meta = { component: LoadingState, args: { label: "Opening your file" } } satisfies Meta<
	typeof LoadingState
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = {};
