import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { PinEntry } from "./PinEntry";
import { type AccessReason, useAdultGate } from "./useAdultGate";
import { useLockoutMessage } from "./useLockoutMessage";

interface VerifyPinStepProps {
	reason: AccessReason;
	onVerified(): void;
	onForgotten(): void;
}

export function VerifyPinStep({ reason, onVerified, onForgotten }: VerifyPinStepProps): ReactElement {
	const { t } = useTranslation("adult");
	const { pinService } = useAdultGate();
	const lockoutMessage = useLockoutMessage();
	const [isWrong, setIsWrong] = useState(false);

	async function submitPin(pin: string): Promise<void> {
		if (await pinService.verifyPin(pin)) onVerified();
		else setIsWrong(true);
	}

	return (
		<PinEntry
			title={t("pin.enter")}
			hint={t(`pin.reasons.${reason}`)}
			error={lockoutMessage ?? (isWrong ? t("pin.wrong") : undefined)}
			isDisabled={lockoutMessage !== undefined}
			onComplete={submitPin}
		>
			<Button variant="link" label={t("pin.forgotten")} onPress={onForgotten} />
		</PinEntry>
	);
}

export function NewPinStep({ onSet }: { onSet(recoveryCode: string): void }): ReactElement {
	const { t } = useTranslation("adult");
	const { pinService } = useAdultGate();
	const [chosenPin, setChosenPin] = useState<string | null>(null);
	const [hasMismatch, setHasMismatch] = useState(false);

	async function confirmPin(pin: string): Promise<void> {
		if (pin === chosenPin) {
			onSet(await pinService.setPin(pin));
			return;
		}
		setChosenPin(null);
		setHasMismatch(true);
	}

	if (chosenPin !== null)
		return <PinEntry title={t("pin.repeat")} hint={t("pin.repeatHint")} onComplete={confirmPin} />;
	return (
		<PinEntry
			title={t("pin.choose")}
			hint={t("pin.chooseHint")}
			error={hasMismatch ? t("pin.mismatch") : undefined}
			onComplete={setChosenPin}
		/>
	);
}
