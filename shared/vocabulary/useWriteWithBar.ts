import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { RootRoutes } from "../navigation/routes";

/** Returns a function that leaves this root screen and opens a bar in the document below it, or else in a new document. */
export function useWriteWithBar(): (vocabBarId: string) => void {
	const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
	return (vocabBarId) => {
		const isDocumentOpen = navigation.getState().routes.some((route) => route.name === "Document");
		if (isDocumentOpen) navigation.popTo("Document", { vocabBarId }, { merge: true });
		else navigation.replace("Document", { vocabBarId });
	};
}
