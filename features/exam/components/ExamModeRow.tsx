import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdultRow } from "@/shared/adultPin/AdultRow";

interface ExamModeRowProps {
	/** Preselected as the exam paper. */
	worksheetId: string | null;
	onCloseMenu(): void;
}

export function ExamModeRow({ worksheetId, onCloseMenu }: ExamModeRowProps): ReactElement {
	const { t } = useTranslation("exam");
	const navigation = useNavigation();
	return (
		<AdultRow
			reason="examSetup"
			icon="school-outline"
			label={t("title")}
			onPress={onCloseMenu}
			onGranted={() => navigation.navigate("ExamSetup", { worksheetId })}
		/>
	);
}
