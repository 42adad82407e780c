import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdultRow } from "@/shared/adultPin/AdultRow";
import { useAccount } from "../hooks/useBackup";

export function BackupRow(): ReactElement {
	const { t } = useTranslation("account");
	const navigation = useNavigation();
	const account = useAccount();
	const switchValue = t(account?.isEnabled ? "row.on" : "row.off");
	return (
		<AdultRow
			reason="account"
			icon="cloud-outline"
			label={t("title")}
			value={account?.sessionState === "expired" ? t("row.expired") : switchValue}
			onGranted={() => navigation.navigate("Backup")}
		/>
	);
}
