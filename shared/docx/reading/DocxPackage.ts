import { unzipSync } from "fflate";
import { BYTES_PER_MEGABYTE, FileRejectedError, MAX_UNPACKED_MEGABYTES } from "../../files/fileLimits";
import type { Task } from "../../tasks/task";
import { parseXml, type XmlElement } from "./xml";

export interface Relationship {
	id: string;
	/** The last segment of the type URI, such as "styles" or "image". */
	type: string;
	path: string;
}

/** Resolves a relationship target, which is absolute or relative to `directory`. */
function resolvePartPath(directory: string, target: string): string {
	const segments: string[] = [];
	for (const segment of (target.startsWith("/") ? target : directory + target).split("/")) {
		if (segment === "..") segments.pop();
		else if (segment !== "" && segment !== ".") segments.push(segment);
	}
	return segments.join("/");
}

/** Sums the sizes in the ZIP directory, without inflating an entry. */
function getUnpackedByteCount(bytes: Uint8Array): number {
	let byteCount = 0;
	unzipSync(bytes, {
		filter: (entry) => {
			byteCount += entry.originalSize;
			return false;
		},
	});
	return byteCount;
}

/** The ZIP container of a Word file. Each part is inflated only when it is read. */
export class DocxPackage {
	constructor(private readonly bytes: Uint8Array) {
		if (getUnpackedByteCount(bytes) > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE)
			throw new FileRejectedError("tooLargeUnpacked");
	}

	/** Part names are case-insensitive. */
	readBytes(path: string): Uint8Array | undefined {
		const lowercasePath = path.toLowerCase();
		const entries = unzipSync(this.bytes, { filter: ({ name }) => name.toLowerCase() === lowercasePath });
		return Object.values(entries)[0];
	}

	async readXml(path: string, task: Task = {}): Promise<XmlElement | undefined> {
		const bytes = this.readBytes(path);
		return bytes && parseXml(bytes, task);
	}

	/** An empty `partPath` gives the relationships of the package itself. */
	async readRelationships(partPath: string): Promise<Relationship[]> {
		const nameOffset = partPath.lastIndexOf("/") + 1;
		const directory = partPath.slice(0, nameOffset);
		const root = await this.readXml(`${directory}_rels/${partPath.slice(nameOffset)}.rels`);
		return (root?.children ?? []).map(({ attributes: { Id = "", Type = "", Target = "" } }) => ({
			id: Id,
			type: Type.slice(Type.lastIndexOf("/") + 1),
			path: resolvePartPath(directory, Target),
		}));
	}
}
