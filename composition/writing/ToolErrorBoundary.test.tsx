import { act, renderAsync, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "react-error-boundary";
import { Text } from "react-native";
import { ToolErrorBoundary } from "./ToolErrorBoundary";

function FailingTool() {
	throw new Error("Render failed");
}

it("keeps the page mounted after a tool's error until the flush ends", async () => {
	jest.spyOn(console, "error").mockImplementation(() => undefined);
	let resolveFlush;
	const flushPromise = new Promise((resolve) => {
		resolveFlush = resolve;
	});
	await renderAsync(
		<ErrorBoundary fallback={<Text>Crash</Text>}>
			<Text>Page</Text>
			<ToolErrorBoundary editor={{ flush: () => flushPromise }}>
				<FailingTool />
			</ToolErrorBoundary>
		</ErrorBoundary>,
	);
	expect(screen.getByText("Page")).toBeOnTheScreen();
	await act(async () => resolveFlush());
	expect(screen.getByText("Crash")).toBeOnTheScreen();
});
