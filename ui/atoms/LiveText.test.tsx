import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { LiveText } from "./LiveText";

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceText.mockClear());

test("announces each new text once on iOS", () => {
	const { rerender } = render(<LiveText>Too long</LiveText>);
	rerender(<LiveText>Too long</LiveText>);
	rerender(<LiveText>Type a title</LiveText>);
	expect(announceText.mock.calls).toEqual([["Too long"], ["Type a title"]]);
});

test("announces nothing when isAnnounced is false", () => {
	render(<LiveText isAnnounced={false}>Try again in 59 seconds</LiveText>);
	expect(announceText).not.toHaveBeenCalled();
});

test.each([
	[true, "polite"],
	[false, "none"],
])("isAnnounced %s becomes the Android live region %s", (isAnnounced, expectedLiveRegion) => {
	render(<LiveText isAnnounced={isAnnounced}>2 found</LiveText>);
	expect(screen.getByText("2 found")).toHaveProp("accessibilityLiveRegion", expectedLiveRegion);
});
