import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { Icon } from "@/ui/atoms/Icon";
import { LiveText } from "@/ui/atoms/LiveText";
import { styles } from "./DockedPanel.styles";

export function LinkPrompt({ onCancel }: { onCancel(): void }): ReactElement {
	const { t } = useTranslation(["workspace", "common"]);
	return (
		<View style={[styles.panel, styles.row]}>
			<Icon name="vector-line" tone="accentText" />
			<LiveText role="alert" variant="label" style={styles.flexible}>
				{t("linkPrompt")}
			</LiveText>
			<Button variant="secondary" label={t("common:cancel")} onPress={onCancel} />
		</View>
	);
}
