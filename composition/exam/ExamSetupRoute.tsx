import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useExamSetup } from "@/features/exam/hooks/useExamSetup";
import { ExamSetupScreen } from "@/features/exam/screens/ExamSetupScreen";
import { WorksheetPicker } from "@/features/reader/components/WorksheetPicker";
import type { ScreenProps } from "@/shared/navigation/routes";

export function ExamSetupRoute({ route, navigation }: ScreenProps<"ExamSetup">): ReactElement {
	const { t } = useTranslation("exam");
	const form = useExamSetup(route.params.worksheetId);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<ExamSetupScreen form={form} onChoosePaper={() => setIsPickerOpen(true)} onBack={navigation.goBack} />
			<WorksheetPicker
				title={t("setup.choosePaper")}
				message={t("setup.paperHint")}
				isVisible={isPickerOpen}
				onSelect={(worksheetId) => form.updateSetup({ worksheetId })}
				onClose={() => setIsPickerOpen(false)}
			/>
		</>
	);
}
