import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { createDocumentFile } from "@/shared/files/createDocumentFile";
import type { FileFormat } from "@/shared/files/fileFormats";
import { type DeliveryMethod, useFileDelivery } from "@/shared/files/useFileDelivery";
import { useAnsweredPdf } from "@/shared/pdf/useAnsweredPdf";
import { useProfileId } from "@/shared/profiles/ProfileProvider";
import { loadExamScript } from "../services/examScript";
import { createCoverSheet, createHeaderText, createWordBody, getTypedBody } from "../services/scriptContent";

/** The returned function saves, shares or prints an ended exam's cover sheet, typed text and answered paper as one file. */
export function useScriptExport(
	documentId: string,
): (method: DeliveryMethod, format: FileFormat) => Promise<void> {
	const { t } = useTranslation("exam");
	const services = usePlatform();
	const profileId = useProfileId();
	const fillPaper = useAnsweredPdf({
		progressTitle: t("script.progress"),
		failureMessage: t("script.failed"),
	});
	const deliverFile = useFileDelivery();

	return async (method, format) => {
		const script = loadExamScript(services.database, profileId, documentId);
		const { document, paper, candidate } = script;
		const appendixPdf = format === "pdf" && paper?.format === "pdf" ? await fillPaper(paper) : undefined;
		if (appendixPdf === null) return;
		const body = format === "pdf" ? getTypedBody(script) : createWordBody(script);
		const layout = {
			coverSheet: createCoverSheet(script),
			headerText: createHeaderText(candidate),
			isDoubleSpaced: true,
			appendixPdf,
		};
		await deliverFile(method, {
			title: [document.title, candidate.name].filter(Boolean).join(" - "),
			format,
			createBytes: (task) => createDocumentFile(services, { ...document, body }, { ...layout, format, task }),
		});
	};
}
