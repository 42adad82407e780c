import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AnalyticsRow } from "@/features/analytics/components/AnalyticsRow";
import { ExamFinishedScreen } from "@/features/exam/screens/ExamFinishedScreen";
import { useBackButton } from "@/platform/useBackButton";
import type { ScreenProps } from "@/shared/navigation/routes";
import { useScriptFileActions } from "./useScriptFileActions";

export function FinishedExam({ documentId }: { documentId: string }): ReactElement {
	const navigation = useNavigation<ScreenProps<"Exam">["navigation"]>();
	const { runFileAction, formatSheet } = useScriptFileActions(documentId);
	const openLibrary = (): void => navigation.replace("Tabs");
	useBackButton(useIsFocused(), openLibrary);
	return (
		<>
			<ExamFinishedScreen
				documentId={documentId}
				analyticsRow={<AnalyticsRow documentId={documentId} />}
				onPrint={() => runFileAction("print")}
				onSaveAs={() => runFileAction("saveAs")}
				onRead={() => navigation.navigate("Document", { documentId })}
				onDone={openLibrary}
			/>
			{formatSheet}
		</>
	);
}
