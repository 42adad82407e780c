import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ItemSummary } from "@/db/repositories/items";
import { LearnersButton } from "@/features/adult/components/LearnersButton";
import { useCopyToLearners } from "@/features/adult/hooks/useCopyToLearners";
import { useOpenFile } from "@/features/files/hooks/useOpenFile";
import { LibraryScreen } from "@/features/home/screens/LibraryScreen";

export function LibraryTab(): ReactElement {
	const navigation = useNavigation();
	const openFile = useOpenFile();
	const { getCopyActions, copySheet } = useCopyToLearners();

	function openItem({ type, id }: ItemSummary): void {
		if (type === "document") navigation.navigate("Document", { documentId: id });
		if (type === "workspace") navigation.navigate("Workspace", { workspaceId: id });
		if (type === "vocabBar") navigation.navigate("VocabBarEditor", { barId: id });
		if (type === "worksheet") navigation.navigate("Reader", { worksheetId: id });
	}

	return (
		<>
			<LibraryScreen
				headerAccessory={<LearnersButton />}
				getExtraActions={getCopyActions}
				onOpenItem={openItem}
				onNewDocument={() => navigation.navigate("Document", {})}
				onNewWorkspace={() => navigation.navigate("Workspace", {})}
				onNewVocabBar={() => navigation.navigate("VocabBarEditor", {})}
				onOpenFile={openFile}
			/>
			{copySheet}
		</>
	);
}
