import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/ui/atoms/AppText";
import { styles } from "./LengthCounter.styles";

/** A text field's accessory. It renders nothing while the field is empty. */
export function LengthCounter({
	length,
	maxLength,
}: {
	length: number;
	maxLength: number;
}): ReactElement | null {
	const { t } = useTranslation("common");
	if (length === 0) return null;
	return (
		<AppText
			aria-label={t("characterCount", { length, maxLength })}
			variant="caption"
			tone={length > maxLength ? "danger" : "textSecondary"}
			maxFontSizeMultiplier={1.3}
			style={styles.counter}
		>
			{`${length}/${maxLength}`}
		</AppText>
	);
}
