import type { Meta, StoryObj } from "@storybook/react-native-web-vite";
import { fn } from "storybook/test";
import { SwitchRow } from "./SwitchRow";

const meta = {
	component: SwitchRow,
	args: { label: "Read each sentence back", isOn: true, onChange: fn() },
} satisfies Meta<typeof SwitchRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const On: Story = {};
export const Off: Story = { args: { isOn: false } };
