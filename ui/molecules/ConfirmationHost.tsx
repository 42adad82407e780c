import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { AppText } from "../atoms/AppText";
import { Button } from "../atoms/Button";
import { Sheet } from "./Sheet";

export interface ConfirmationRequest {
	title: string;
	message: string;
	confirmLabel: string;
	/** Defaults to "Cancel". */
	cancelLabel?: string;
	isDestructive?: boolean;
}

interface ConfirmationState {
	/** Kept after the answer, so that the sheet has content while it closes. */
	request: ConfirmationRequest | null;
	resolve: ((isConfirmed: boolean) => void) | null;
}

const useConfirmationState = create<ConfirmationState>(() => ({ request: null, resolve: null }));

function settleConfirmation(isConfirmed: boolean): void {
	useConfirmationState.getState().resolve?.(isConfirmed);
	useConfirmationState.setState({ resolve: null });
}

/** Asks a yes-or-no question in a sheet. Dismissing the sheet resolves to false. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
	settleConfirmation(false);
	return new Promise((resolve) => useConfirmationState.setState({ request, resolve }));
}

export function ConfirmationHost(): ReactElement | null {
	const { t } = useTranslation("common");
	const { request, resolve } = useConfirmationState();
	// An unanswered question must not outlive the screens that asked it, as after a crash or a change of learner.
	useEffect(() => () => settleConfirmation(false), []);
	if (!request) return null;
	return (
		<Sheet isVisible={resolve !== null} title={request.title} onClose={() => settleConfirmation(false)}>
			<AppText tone="textSecondary">{request.message}</AppText>
			<Button
				label={request.confirmLabel}
				variant={request.isDestructive ? "danger" : "primary"}
				onPress={() => settleConfirmation(true)}
			/>
			<Button
				label={request.cancelLabel ?? t("cancel")}
				variant="secondary"
				onPress={() => settleConfirmation(false)}
			/>
		</Sheet>
	);
}
