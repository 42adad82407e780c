import type { ReactElement } from "react";
import { View } from "react-native";
import type { EditorController } from "@/features/editor/services/EditorController";
import { ExamBanner } from "@/features/exam/components/ExamBanner";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import { DocumentTopBar } from "../document/DocumentTopBar";
import { styles } from "./ExamTopBar.styles";

interface ExamTopBarProps {
	startedAt: number | null;
	/** Null while the paper or an answer covers the document. */
	editor: EditorController | null;
	onEnd(): void;
}

export function ExamTopBar({ editor, ...bannerProps }: ExamTopBarProps): ReactElement {
	const isWide = useIsWideLayout();
	return (
		<DocumentTopBar
			editor={editor}
			renderHeader={(editingButtons) => (
				<View style={styles.row}>
					<ExamBanner {...bannerProps} isCompact={editor !== null && !isWide} />
					{editingButtons}
				</View>
			)}
		/>
	);
}
