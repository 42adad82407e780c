import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDocumentDraft } from "@/features/editor/hooks/useDocumentDraft";
import { MissingItemScreen } from "@/shared/items/MissingItemScreen";
import type { ScreenProps } from "@/shared/navigation/routes";
import { DocumentEditor } from "./DocumentEditor";

function DocumentLoader({ route }: ScreenProps<"Document">): ReactElement {
	const { t } = useTranslation("editor");
	const draft = useDocumentDraft(route.params);
	if (draft) return <DocumentEditor draft={draft} />;
	return <MissingItemScreen title={t("missing.title")} message={t("missing.message")} />;
}

/** The key discards all state when the route is given another document. */
export function DocumentScreen(props: ScreenProps<"Document">): ReactElement {
	return <DocumentLoader key={props.route.params.documentId} {...props} />;
}
