import { render, screen } from "@testing-library/react-native";
import { AppText } from "./AppText";

test.each([
	["polite", "polite"],
	["off", "none"],
])("aria-live %s becomes the native live region %s", (ariaLive, expectedLiveRegion) => {
	render(<AppText aria-live={ariaLive}>2 found</AppText>);
	expect(screen.getByText("2 found")).toHaveProp("accessibilityLiveRegion", expectedLiveRegion);
});
