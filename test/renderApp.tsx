import { render, screen } from "@testing-library/react-native";
import { App } from "@/composition/App";

/** Renders the whole app and waits for its first screen. */
export async function renderApp(services) {
	const result = render(<App services={services} />);
	await screen.findAllByRole("button");
	return result;
}
