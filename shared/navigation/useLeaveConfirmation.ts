import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ConfirmationRequest, requestConfirmation } from "@/ui/molecules/ConfirmationHost";

/** While `isEnabled`, the screen closes only after `request` is confirmed. */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): void {
	const navigation = useNavigation();
	usePreventRemove(isEnabled, async ({ data }) => {
		if (await requestConfirmation(request)) navigation.dispatch(data.action);
	});
}
