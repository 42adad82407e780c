import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { emailSchema } from "@/api/contract/auth";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Button } from "@/ui/atoms/Button";
import { TextField } from "@/ui/atoms/TextField";
import { Notice } from "@/ui/molecules/Notice";
import { SignInLayout } from "../components/SignInLayout";
import { useCodeRequest } from "../hooks/useCodeRequest";
import { describeAccountError } from "../services/describeAccountError";

export function SignInEmailScreen({ navigation, route }: ScreenProps<"SignInEmail">): ReactElement {
	const { t } = useTranslation("account");
	const [text, setText] = useState(route.params.email ?? "");
	const [error, setError] = useState<string>();
	const codeRequest = useCodeRequest();

	function changeText(newText: string): void {
		setText(newText);
		setError(undefined);
	}

	function requestCode(): void {
		const { data: email } = emailSchema.safeParse(text);
		setError(email ? undefined : t("email.invalid"));
		if (!email || codeRequest.isPending) return;
		codeRequest.mutate(email, {
			onSuccess: () => navigation.navigate("SignInCode", { email }),
			onError: (requestError) => setError(describeAccountError(requestError)),
		});
	}

	return (
		<SignInLayout icon="email-outline" title={t("email.title")} message={t("email.message")}>
			<TextField
				label={t("email.label")}
				placeholder={t("email.placeholder")}
				value={text}
				error={error}
				onChangeText={changeText}
				onSubmitEditing={requestCode}
				autoFocus
				autoCapitalize="none"
				autoCorrect={false}
				autoComplete="email"
				inputMode="email"
				enterKeyHint="send"
				submitBehavior="submit"
			/>
			<Button label={t("email.submit")} isBusy={codeRequest.isPending} onPress={requestCode} />
			<Notice icon="account-child-outline" message={t("email.childNotice")} />
		</SignInLayout>
	);
}
