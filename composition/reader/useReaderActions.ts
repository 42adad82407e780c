import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { findAnswerDocumentId } from "@/db/repositories/answers";
import type { ReaderSession } from "@/features/reader/hooks/useReaderSession";
import { usePlatform } from "@/platform/PlatformContext";
import { useAdultGate } from "@/shared/adultPin/useAdultGate";
import { useEditableCopy } from "@/shared/files/useEditableCopy";
import type { ScreenProps } from "@/shared/navigation/routes";
import type { MenuAction } from "@/ui/molecules/MenuSheet";

/** The Reader's menu actions that lead to other screens. */
export function useReaderActions({ worksheet }: ReaderSession): MenuAction[] {
	const { t } = useTranslation(["reader", "analytics"]);
	const { database } = usePlatform();
	const { requestAdultAccess } = useAdultGate();
	const navigation = useNavigation<ScreenProps<"Reader">["navigation"]>();
	const createEditableCopy = useEditableCopy();

	async function editCopy(): Promise<void> {
		const documentId = await createEditableCopy(worksheet);
		if (documentId) navigation.replace("Document", { documentId });
	}

	async function openAnalytics(): Promise<void> {
		if (await requestAdultAccess("analytics"))
			navigation.navigate("Analytics", { documentId: findAnswerDocumentId(database, worksheet.id) ?? null });
	}

	const actions: MenuAction[] = [
		{
			icon: "book-open-outline",
			label: t("menu.useAsWorksheet"),
			// Replacing the Reader leaves one session that holds the worksheet's answers.
			onPress: () => navigation.replace("Document", { worksheetId: worksheet.id }),
		},
	];
	if (worksheet.format === "docx")
		actions.push({ icon: "square-edit-outline", label: t("menu.editCopy"), onPress: editCopy });
	else actions.push({ icon: "chart-line", label: t("analytics:title"), onPress: openAnalytics });
	return actions;
}
