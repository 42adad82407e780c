import { hashSha256 } from "../hashSha256";
import { ServiceError } from "../http/ServiceError";

export function computeEtag(bytes: Buffer): string {
	return `"${hashSha256(bytes)}"`;
}

/** Throws unless the If-Match header lists `storedEtag` or is "*". A compressing proxy's W/ prefix is ignored. */
export function requireMatchingEtag(ifMatch: string | undefined, storedEtag: string): void {
	const etags = ifMatch?.split(",").map((etag) => etag.trim().replace(/^W\//, "")) ?? [];
	if (!etags.includes(storedEtag) && !etags.includes("*"))
		throw new ServiceError("preconditionFailed", `If-Match must equal the stored item's ETag, ${storedEtag}`);
}
