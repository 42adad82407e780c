import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/ui/atoms/Button";
import { Notice } from "@/ui/molecules/Notice";
import type { Autosave } from "./Autosave";
import { styles } from "./SaveFailureNotice.styles";

/** Renders nothing unless the last save failed. */
export function SaveFailureNotice<Value>({ autosave }: { autosave: Autosave<Value> }): ReactElement | null {
	const { t } = useTranslation(["editor", "common"]);
	const hasFailed = useStore(autosave.statusStore, (status) => status === "failed");
	if (!hasFailed) return null;
	return (
		<View style={styles.container}>
			<Notice isError message={t("save.failureNotice")}>
				<Button variant="link" label={t("common:retry")} onPress={() => autosave.flush()} />
			</Notice>
		</View>
	);
}
