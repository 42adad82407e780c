import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDocumentDraft } from "@/features/editor/hooks/useDocumentDraft";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { DocumentEditor } from "./DocumentEditor";

function DocumentLoader({ route, navigation }: ScreenProps<"Document">): ReactElement {
	const { t } = useTranslation(["editor", "common"]);
	const draft = useDocumentDraft(route.params);
	if (draft) return <DocumentEditor draft={draft} />;
	return (
		<Screen>
			<ScreenScroll>
				<EmptyState image="file-question-outline" title={t("missing.title")} message={t("missing.message")}>
					<Button label={t("common:back")} onPress={navigation.goBack} />
				</EmptyState>
			</ScreenScroll>
		</Screen>
	);
}

/** The key discards all state when the route is given another document. */
export function DocumentScreen(props: ScreenProps<"Document">): ReactElement {
	return <DocumentLoader key={props.route.params.documentId} {...props} />;
}
