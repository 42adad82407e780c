import { insertDocument } from "@/db/repositories/documents";
import { insertPicture } from "@/db/repositories/media";
import type { Picture } from "@/db/schema/media";
import type { Worksheet } from "@/db/schema/worksheets";
import { i18next } from "@/locales/i18n";
import type { PlatformServices } from "@/platform/PlatformServices";
import { getItemDirectory } from "../data/storagePaths";
import { readDocx } from "../docx/docx";
import { appendTitleSuffix } from "../items/titles";
import type { Task } from "../tasks/task";
import { createBodyColumns } from "../text/richText";

/**
 * Converts a Word worksheet to a new Document and returns its ID. The Document has no `sourceUri` and a
 * different title, so neither Save nor the default name in Save As replaces the original file.
 */
export async function createEditableCopy(
	{ database, fileStore, createId }: Pick<PlatformServices, "database" | "fileStore" | "createId">,
	{ profileId, title, filePath }: Worksheet,
	task: Task = {},
): Promise<string> {
	const content = await readDocx(await fileStore.readBytes(filePath), { ...task, createId });
	const documentId = createId();
	const pictures: Picture[] = [];
	for (const { bytes, ...picture } of content.pictures) {
		const extension = picture.mimeType.replace("image/", "");
		const imagePath = `${getItemDirectory(profileId, documentId)}/${picture.id}.${extension}`;
		await fileStore.writeBytes(imagePath, bytes);
		pictures.push({ ...picture, documentId, imagePath });
	}
	database.transaction((transaction) => {
		insertDocument(transaction, {
			id: documentId,
			profileId,
			title: appendTitleSuffix(title, i18next.t("files:copySuffix"), "document"),
			hasCustomTitle: true,
			format: "docx",
			createdAt: Date.now(),
			updatedAt: Date.now(),
			...createBodyColumns(content.body),
		});
		for (const picture of pictures) insertPicture(transaction, picture);
	});
	return documentId;
}
