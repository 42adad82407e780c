import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { Button } from "@/ui/atoms/Button";
import { useBackupEngine } from "../hooks/useBackup";
import type { BackupStatus } from "../model/backupStatus";
import { useStyles } from "./backupCards.styles";

interface StatusActionsProps {
	status: BackupStatus;
	email: string;
}

export function StatusActions({ status, email }: StatusActionsProps): ReactElement | null {
	const { t } = useTranslation(["account", "common"]);
	const styles = useStyles();
	const navigation = useNavigation();
	const engine = useBackupEngine();
	const retryAll = (): void => void engine.retryAll();
	const startRestore = (): void => void applyStorageChange(() => engine.startRestore());
	const cancelRestore = (): void => void applyStorageChange(() => engine.cancelRestore());

	switch (status) {
		case "expired":
			return <Button label={t("signIn")} onPress={() => navigation.navigate("SignInEmail", { email })} />;
		case "restoreOffered":
			return (
				<View style={styles.buttons}>
					<Button
						variant="secondary"
						label={t("restore.decline")}
						onPress={cancelRestore}
						style={styles.button}
					/>
					<Button label={t("restore.start")} onPress={startRestore} style={styles.button} />
				</View>
			);
		case "restorePaused":
			return (
				<View style={styles.buttons}>
					<Button
						variant="secondary"
						label={t("restore.stop")}
						onPress={cancelRestore}
						style={styles.button}
					/>
					<Button label={t("restore.resume")} onPress={retryAll} style={styles.button} />
				</View>
			);
		case "restoring":
			return <Button variant="secondary" label={t("restore.stop")} onPress={cancelRestore} />;
		case "waiting":
			return <Button variant="secondary" label={t("backUpNow")} onPress={retryAll} />;
		case "checkFailed":
		case "retrying":
		case "incomplete":
			return <Button variant="secondary" label={t("common:retry")} onPress={retryAll} />;
		default:
			return null;
	}
}
