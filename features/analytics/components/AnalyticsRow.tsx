import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdultRow } from "@/shared/adultPin/AdultRow";

interface AnalyticsRowProps {
	documentId: string | null;
	onCloseMenu?(): void;
}

export function AnalyticsRow({ documentId, onCloseMenu }: AnalyticsRowProps): ReactElement {
	const { t } = useTranslation("analytics");
	const navigation = useNavigation();
	return (
		<AdultRow
			reason="analytics"
			icon="chart-line"
			label={t("title")}
			onPress={onCloseMenu}
			onGranted={() => navigation.navigate("Analytics", { documentId })}
		/>
	);
}
