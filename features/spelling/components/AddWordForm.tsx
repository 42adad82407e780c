import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { TextField } from "@/ui/atoms/TextField";
import {
	cleanUserWord,
	MAX_USER_WORD_LENGTH,
	type UserWordError,
	validateUserWord,
} from "../model/userWordRules";
import { styles } from "./AddWordForm.styles";

interface AddWordFormProps {
	userWords: readonly string[];
	/** Resolves to false to keep the typed text. */
	onAdd(word: string): Promise<boolean>;
}

export function AddWordForm({ userWords, onAdd }: AddWordFormProps): ReactElement {
	const { t } = useTranslation("spelling");
	const [input, setInput] = useState("");
	const [error, setError] = useState<UserWordError | null>(null);

	async function submitWord(): Promise<void> {
		const word = cleanUserWord(input);
		const validationError = validateUserWord(word, userWords);
		setError(validationError);
		if (!validationError && (await onAdd(word))) setInput("");
	}

	return (
		<TextField
			label={t("myWords.fieldLabel")}
			value={input}
			error={error ? t(`myWords.errors.${error}`, { maxLength: MAX_USER_WORD_LENGTH }) : undefined}
			autoCapitalize="none"
			autoCorrect={false}
			spellCheck={false}
			returnKeyType="done"
			submitBehavior="submit"
			onChangeText={(text) => {
				setInput(text);
				setError(null);
			}}
			onSubmitEditing={submitWord}
			accessory={<Button variant="link" icon="plus" label={t("myWords.add")} onPress={submitWord} />}
			containerStyle={styles.field}
		/>
	);
}
