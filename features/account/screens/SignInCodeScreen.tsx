import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getApiErrorCode } from "@/api/ApiError";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@/api/contract/auth";
import { usePlatform } from "@/platform/PlatformContext";
import type { ScreenProps } from "@/shared/navigation/routes";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { showToast } from "@/ui/molecules/ToastHost";
import { CodeField } from "../components/CodeField";
import { SignInLayout } from "../components/SignInLayout";
import { useBackupEngine } from "../hooks/useBackup";
import { useCodeRequest } from "../hooks/useCodeRequest";
import { useCountdown } from "../hooks/useCountdown";
import { describeAccountError } from "../services/describeAccountError";
import { styles } from "./SignInCodeScreen.styles";

const RESEND_DELAY_SEC = 30;

export function SignInCodeScreen({ navigation, route }: ScreenProps<"SignInCode">): ReactElement {
	const { email } = route.params;
	const { t } = useTranslation("account");
	const { keyboard } = usePlatform();
	const engine = useBackupEngine();
	const [code, setCode] = useState("");
	const [error, setError] = useState<string>();
	const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
	const codeRequest = useCodeRequest();
	const signIn = useMutation({ mutationFn: (enteredCode: string) => engine.signIn(email, enteredCode) });

	function submitCode(enteredCode: string): void {
		setError(undefined);
		signIn.mutate(enteredCode, {
			onSuccess: () => {
				keyboard.dismiss();
				navigation.popTo("Backup");
			},
			onError: (signInError) => {
				setError(describeAccountError(signInError));
				if (getApiErrorCode(signInError) === "invalidCode") setCode("");
			},
		});
	}

	function changeCode(newCode: string): void {
		if (signIn.isPending || newCode === code) return;
		setCode(newCode);
		setError(undefined);
		if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
	}

	function resendCode(): void {
		setError(undefined);
		codeRequest.mutate(email, {
			onSuccess: () => {
				setCode("");
				restartCountdown();
				showToast({ message: t("code.resent"), tone: "success" });
			},
			onError: (requestError) => setError(describeAccountError(requestError)),
		});
	}

	return (
		<SignInLayout
			icon="email-open-outline"
			title={t("code.title")}
			message={t("code.message", { email, minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
		>
			<CodeField code={code} error={error} onChange={changeCode} />
			<Button
				label={t("signIn")}
				isDisabled={code.length < SIGN_IN_CODE_LENGTH}
				isBusy={signIn.isPending}
				onPress={() => submitCode(code)}
			/>
			{remainingSec > 0 ? (
				<AppText tone="textSecondary" isCentred style={styles.countdown}>
					{t("code.resendIn", { count: remainingSec })}
				</AppText>
			) : (
				<Button variant="link" label={t("code.resend")} isBusy={codeRequest.isPending} onPress={resendCode} />
			)}
		</SignInLayout>
	);
}
