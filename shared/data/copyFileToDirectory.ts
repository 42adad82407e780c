import type { PlatformServices } from "@/platform/PlatformServices";

/** Copies a file under a new name with the same extension, and returns the copy's path. */
export async function copyFileToDirectory(
	{ fileStore, createId }: Pick<PlatformServices, "fileStore" | "createId">,
	sourcePath: string,
	targetDirectory: string,
): Promise<string> {
	const targetPath = `${targetDirectory}/${createId()}.${sourcePath.split(".").at(-1)}`;
	await fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath));
	return targetPath;
}
