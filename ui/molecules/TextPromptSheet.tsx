import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../atoms/Button";
import { TextField } from "../atoms/TextField";
import { Sheet } from "./Sheet";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

interface TextPromptProps {
	label: string;
	initialValue: string;
	maxLength: number;
	/** Defaults to "Save". */
	submitLabel?: string;
	/** Receives the trimmed text, 1 to `maxLength` characters long. */
	onSubmit(text: string): void;
	onClose(): void;
}

function TextPromptForm({
	label,
	initialValue,
	maxLength,
	submitLabel,
	onSubmit,
	onClose,
	onDirtyChange,
}: TextPromptProps & { onDirtyChange(isDirty: boolean): void }): ReactElement {
	const { t } = useTranslation("common");
	const [text, setText] = useState(initialValue);
	const trimmedText = text.trim();
	const isTooLong = trimmedText.length > maxLength;
	const isValid = trimmedText.length > 0 && !isTooLong;
	const isDirty = trimmedText !== "" && trimmedText !== initialValue;
	useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

	function submitText(): void {
		if (!isValid) return;
		onClose();
		onSubmit(trimmedText);
	}

	return (
		<>
			<TextField
				label={label}
				value={text}
				onChangeText={setText}
				onSubmitEditing={submitText}
				hint={t("characterCount", { length: trimmedText.length, maxLength })}
				error={isTooLong ? t("tooLong", { maxLength }) : undefined}
				autoFocus
				selectTextOnFocus
				returnKeyType="done"
			/>
			<Button label={submitLabel ?? t("save")} isDisabled={!isValid} onPress={submitText} />
		</>
	);
}

/** Asks for one line of text, such as a new name. */
export function TextPromptSheet({
	isVisible,
	title,
	...promptProps
}: TextPromptProps & { isVisible: boolean; title: string }): ReactElement {
	const { sheetProps, setIsDirty } = useDiscardConfirmation(promptProps.onClose);
	return (
		<Sheet {...sheetProps} isVisible={isVisible} title={title}>
			<TextPromptForm {...promptProps} onDirtyChange={setIsDirty} />
		</Sheet>
	);
}
