import { StackActions, useNavigation } from "@react-navigation/native";

/** The screens that the bar panel opens, above a document or a PDF answer. */
const PANEL_DESTINATIONS = ["VocabBarEditor", "BarResources"];

/** Returns a function that leaves this root screen and opens a bar in the writing below it, or else in a new document. */
export function useWriteWithBar(): (vocabBarId: string) => void {
	const navigation = useNavigation();
	return (vocabBarId) => {
		const routeNames: string[] = navigation.getState()?.routes.map((route) => route.name) ?? [];
		const writingRouteName = routeNames.findLast(
			(name, index) =>
				name === "Document" ||
				(name === "Reader" && PANEL_DESTINATIONS.includes(routeNames[index + 1] ?? "")),
		);
		navigation.dispatch(
			writingRouteName
				? StackActions.popTo(writingRouteName, { vocabBarId }, { merge: true })
				: StackActions.replace("Document", { vocabBarId }),
		);
	};
}
