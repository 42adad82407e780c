import { render, screen } from "@testing-library/react-native";
import { Slider } from "./Slider";

test("the native slider receives the value that users read", () => {
	render(
		<Slider label="Speed" value={1.5} valueText="1.5×" min={0.5} max={2} step={0.1} onChange={jest.fn()} />,
	);
	expect(screen.getByLabelText("Speed")).toHaveProp("accessibilityValue", { text: "1.5×" });
});
