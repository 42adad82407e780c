import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBackButton } from "@/platform/useBackButton";
import { IconButton } from "@/ui/atoms/IconButton";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { useModalLayer } from "@/ui/molecules/SheetHost";
import { styles } from "./PinDialog.styles";
import { NewPinStep, VerifyPinStep } from "./PinSteps";
import { EnterRecoveryCodeStep, ShowRecoveryCodeStep } from "./RecoveryCodeSteps";
import type { AccessReason } from "./useAdultGate";

interface PinDialogProps {
	/** Null starts at choosing a new PIN. */
	reason: AccessReason | null;
	onFinish(isGranted: boolean): void;
}

type Step =
	| { name: "verifyPin"; reason: AccessReason }
	| { name: "enterRecoveryCode" }
	| { name: "newPin" }
	| { name: "showRecoveryCode"; recoveryCode: string };

export function PinDialog({ reason, onFinish }: PinDialogProps): ReactElement {
	const { t } = useTranslation(["adult", "common"]);
	const [step, setStep] = useState<Step>(reason ? { name: "verifyPin", reason } : { name: "newPin" });
	// The recovery code is shown once, so only its own button dismisses it.
	const canCancel = step.name !== "showRecoveryCode";
	useModalLayer(true);
	useBackButton(true, () => {
		if (canCancel) onFinish(false);
	});

	return (
		<View role="dialog" aria-label={t("pin.title")} aria-modal style={StyleSheet.absoluteFill}>
			<Screen>
				<View style={styles.header}>
					{canCancel && (
						<IconButton icon="close" label={t("common:cancel")} onPress={() => onFinish(false)} />
					)}
				</View>
				<ScreenScroll>
					{step.name === "verifyPin" && (
						<VerifyPinStep
							reason={step.reason}
							onVerified={() => onFinish(true)}
							onForgotten={() => setStep({ name: "enterRecoveryCode" })}
						/>
					)}
					{step.name === "enterRecoveryCode" && (
						<EnterRecoveryCodeStep onVerified={() => setStep({ name: "newPin" })} />
					)}
					{step.name === "newPin" && (
						<NewPinStep onSet={(recoveryCode) => setStep({ name: "showRecoveryCode", recoveryCode })} />
					)}
					{step.name === "showRecoveryCode" && (
						<ShowRecoveryCodeStep recoveryCode={step.recoveryCode} onDone={() => onFinish(true)} />
					)}
				</ScreenScroll>
			</Screen>
		</View>
	);
}
