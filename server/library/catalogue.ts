import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { type LibraryFile, libraryFileSchema } from "../../api/contract/library";

const CATALOGUE_DIRECTORY = path.join(__dirname, "../catalogue");

function readCatalogueFile(filePath: string): LibraryFile {
	try {
		// TextDecoder drops the byte order mark that some editors write.
		const file = libraryFileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
		if (path.basename(filePath, ".json") !== file.id)
			throw new Error(`id must equal the file's name, received ${file.id}`);
		return file;
	} catch (cause) {
		throw new Error(`Invalid catalogue file ${filePath}`, { cause });
	}
}

/** Reads and validates every JSON file below `directory`. */
export function readCatalogue(directory = CATALOGUE_DIRECTORY): LibraryFile[] {
	return readdirSync(directory, { recursive: true, encoding: "utf8" })
		.filter((filePath) => filePath.endsWith(".json") && !path.basename(filePath).startsWith("."))
		.map((filePath) => readCatalogueFile(path.join(directory, filePath)));
}
