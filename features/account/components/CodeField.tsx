import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { SIGN_IN_CODE_LENGTH } from "@/api/contract/auth";
import { AppText } from "@/ui/atoms/AppText";
import { LiveText } from "@/ui/atoms/LiveText";
import { extractCode } from "../model/extractCode";
import { useStyles } from "./CodeField.styles";

interface CodeFieldProps {
	code: string;
	error: string | undefined;
	onChange(code: string): void;
}

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** One invisible input lies over the digit boxes, so that paste, autofill and screen readers meet a single field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
	const { t } = useTranslation("account");
	const styles = useStyles();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.container}>
			<View>
				<View aria-hidden style={styles.boxes}>
					{DIGIT_INDEXES.map((index) => (
						<View
							key={index}
							style={[
								styles.box,
								isFocused && index === code.length && styles.activeBox,
								error !== undefined && styles.invalidBox,
							]}
						>
							<AppText variant="title">{code[index]}</AppText>
						</View>
					))}
				</View>
				<TextInput
					aria-label={t("code.label")}
					value={code}
					onChangeText={(text) => onChange(extractCode(text))}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					autoFocus
					caretHidden
					disableFullscreenUI
					inputMode="numeric"
					autoComplete="one-time-code"
					style={styles.input}
				/>
			</View>
			{error !== undefined && (
				<LiveText role="alert" variant="label" tone="danger" isCentred>
					{error}
				</LiveText>
			)}
		</View>
	);
}
