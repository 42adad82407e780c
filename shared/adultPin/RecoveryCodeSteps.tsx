import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Card } from "@/ui/atoms/Card";
import { TextField } from "@/ui/atoms/TextField";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { useAdultGate } from "./useAdultGate";
import { useLockoutMessage } from "./useLockoutMessage";

// The field can be reached during an exam, so it must not be able to show pasted notes.
const MAX_CODE_INPUT_LENGTH = 20;

export function EnterRecoveryCodeStep({ onVerified }: { onVerified(): void }): ReactElement {
	const { t } = useTranslation("adult");
	const { pinService } = useAdultGate();
	const lockoutMessage = useLockoutMessage();
	const [code, setCode] = useState("");
	const [rejectedCode, setRejectedCode] = useState<string | null>(null);
	const canSubmit = code.trim() !== "" && lockoutMessage === undefined;

	async function submitCode(): Promise<void> {
		if (!canSubmit) return;
		if (await pinService.verifyRecoveryCode(code)) onVerified();
		else setRejectedCode(code);
	}

	return (
		<>
			<AppText role="heading" variant="subtitle">
				{t("recovery.enterTitle")}
			</AppText>
			<AppText tone="textSecondary">{t("recovery.enterMessage")}</AppText>
			<TextField
				label={t("recovery.label")}
				value={code}
				onChangeText={setCode}
				onSubmitEditing={submitCode}
				error={lockoutMessage ?? (code === rejectedCode ? t("recovery.wrong") : undefined)}
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				contextMenuHidden
				maxLength={MAX_CODE_INPUT_LENGTH}
				autoCorrect={false}
				returnKeyType="go"
			/>
			<Button label={t("recovery.submit")} isDisabled={!canSubmit} onPress={submitCode} />
		</>
	);
}

export function ShowRecoveryCodeStep({
	recoveryCode,
	onDone,
}: {
	recoveryCode: string;
	onDone(): void;
}): ReactElement {
	const { t } = useTranslation("adult");
	return (
		<EmptyState
			image="key-outline"
			tileColour={TILE_COLOURS.yellow}
			title={t("recovery.showTitle")}
			message={t("recovery.showMessage")}
		>
			<Card>
				<AppText variant="label" tone="textSecondary" isCentred>
					{t("recovery.label")}
				</AppText>
				<AppText variant="title" isCentred>
					{recoveryCode}
				</AppText>
			</Card>
			<Button label={t("recovery.done")} onPress={onDone} />
		</EmptyState>
	);
}
