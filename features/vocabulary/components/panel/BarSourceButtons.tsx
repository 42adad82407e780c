import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { styles } from "./BarSourceButtons.styles";

/** The panel's ways out of the document. An exam has none. */
export interface BarActions {
	createBar(): void;
	editBar(): void;
	browseResources(): void;
}

export function BarSourceButtons({ createBar, browseResources }: Omit<BarActions, "editBar">): ReactElement {
	const { t } = useTranslation("vocabulary");
	return (
		<View style={styles.row}>
			<Button icon="plus" label={t("panel.create")} onPress={createBar} style={styles.button} />
			<Button
				variant="secondary"
				icon="compass-outline"
				label={t("panel.browse")}
				onPress={browseResources}
				style={styles.button}
			/>
		</View>
	);
}
