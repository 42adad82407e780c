import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";

/** Creates an empty directory in which a file can keep its display name. The system reclaims it. */
export function createCacheDirectory(): Directory {
	const directory = new Directory(Paths.cache, randomUUID());
	directory.create();
	return directory;
}
