import { ERROR_STATUSES, type ServerErrorCode } from "@/api/contract/errors";
import {
	getLibraryFileUrl,
	LIBRARY_PAGE_SIZE,
	type LibraryFile,
	type LibraryItem,
	type LibraryQuery,
	libraryItemSchema,
	libraryQuerySchema,
} from "@/api/contract/library";
import { type LocalServer, startLocalServer } from "../localServer";
import { FAKE_LIBRARY_FILES } from "./items";

/** A test may change these at any time. */
interface FakeLibraryState {
	/** Served without validation, so that a test can offer a faulty file. */
	files: LibraryFile[];
	/** While true, every request fails with status 500. */
	isFailing: boolean;
}

interface JsonResponse {
	status: number;
	body: unknown;
}

function createErrorResponse(code: ServerErrorCode): JsonResponse {
	return { status: ERROR_STATUSES[code], body: { code, message: `Fake library server: ${code}` } };
}

/** Matches `q` as a plain substring. Only the real server forgives spelling. */
function searchFiles(files: LibraryFile[], query: LibraryQuery): LibraryItem[] {
	const { type, subject, ageBand, q = "", offset = 0, limit = LIBRARY_PAGE_SIZE } = query;
	return files
		.filter((file) => !type || file.type === type)
		.filter((file) => !subject || file.subject === subject)
		.filter((file) => !ageBand || file.ageBand === ageBand)
		.filter((file) => JSON.stringify(file).toLowerCase().includes(q.toLowerCase()))
		.slice(offset, offset + limit)
		.map((file) => libraryItemSchema.parse({ ...file, fileUrl: getLibraryFileUrl(file.id) }));
}

function routeRequest({ files, isFailing }: FakeLibraryState, url: URL): JsonResponse {
	if (isFailing) return createErrorResponse("serverError");
	if (url.pathname === "/library") {
		const { data: query } = libraryQuerySchema.safeParse(Object.fromEntries(url.searchParams));
		return query ? { status: 200, body: searchFiles(files, query) } : createErrorResponse("invalidRequest");
	}
	const file = files.find(({ id }) => getLibraryFileUrl(id) === url.pathname);
	return file ? { status: 200, body: file } : createErrorResponse("notFound");
}

/** Serves a few library items for the app's tests, without a database. */
export async function startFakeLibraryServer(): Promise<LocalServer & FakeLibraryState> {
	const state = { files: structuredClone(FAKE_LIBRARY_FILES), isFailing: false };
	const server = await startLocalServer((request, response) => {
		const { status, body } = routeRequest(state, new URL(request.url ?? "/", server.url));
		response.writeHead(status, { "Content-Type": "application/json", "Access-Control-Allow-Origin": "*" });
		response.end(JSON.stringify(body));
	});
	return Object.assign(state, server);
}
