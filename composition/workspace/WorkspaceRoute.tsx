import type { ReactElement } from "react";
import { PredictorRow } from "@/features/prediction/components/PredictorRow";
import { RecorderSheet } from "@/features/voice-notes/components/RecorderSheet";
import { WorkspaceScreen } from "@/features/workspace/screens/WorkspaceScreen";
import type { ScreenProps } from "@/shared/navigation/routes";

export function WorkspaceRoute({ navigation, route }: ScreenProps<"Workspace">): ReactElement {
	const { workspaceId } = route.params;
	return (
		<WorkspaceScreen
			key={workspaceId}
			workspaceId={workspaceId}
			onBack={navigation.goBack}
			onOpenDocument={(documentId) => navigation.navigate("Document", { documentId })}
			onOpenVocabBar={(barId) => navigation.navigate("VocabBarEditor", { barId })}
			renderWritingSupport={(target) => <PredictorRow target={target} />}
			renderRecorder={(recorderProps) => <RecorderSheet {...recorderProps} />}
		/>
	);
}
