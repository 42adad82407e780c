import { eq, sql } from "drizzle-orm";
import {
	getLibraryFileUrl,
	LIBRARY_PAGE_SIZE,
	type LibraryFile,
	type LibraryItem,
	type LibraryQuery,
} from "../../api/contract/library";
import { type Database, runTransaction } from "../db/database";
import { libraryItems } from "../db/schema";
import { ServiceError } from "../http/ServiceError";
import { type SearchFields, SearchIndex } from "../search/SearchIndex";
import { expandAliases } from "./aliases";

export interface LibraryPage {
	items: LibraryItem[];
	/** The number of matches on all pages. */
	totalCount: number;
}

function getSearchFields(file: LibraryFile): SearchFields {
	const texts =
		file.type === "vocabbar"
			? file.tabs.flatMap((tab) => [tab.name, ...tab.words])
			: file.cells.map((cell) => cell.text);
	return { title: file.title, summary: `${file.subject} ${file.description}`, body: texts.join(" ") };
}

function createLibraryItem(file: LibraryFile): LibraryItem {
	const { id, type, title, subject, ageBand, version, description, icon, colour } = file;
	const fileUrl = getLibraryFileUrl(id);
	return { id, type, title, subject, ageBand, fileUrl, version, description, icon, colour };
}

function matchesFilters(file: LibraryFile, { type, subject, ageBand }: LibraryQuery): boolean {
	return (
		(!type || file.type === type) &&
		(!ageBand || file.ageBand === ageBand) &&
		(!subject || file.subject.toLowerCase() === subject.toLowerCase())
	);
}

/** Replaces the stored catalogue atomically. The lock serialises writers and admits readers. */
export async function storeCatalogue(database: Database, catalogue: LibraryFile[]): Promise<void> {
	await runTransaction(database, async (transaction) => {
		await transaction.execute(sql`lock table ${libraryItems} in exclusive mode`);
		await transaction.delete(libraryItems);
		await transaction
			.insert(libraryItems)
			.select(sql`select file->>'id', file from json_array_elements(${JSON.stringify(catalogue)}) as file`);
	});
}

/**
 * Search uses an index in memory. Files come from the database, so that during a rolling
 * deployment every process serves an item that the newest process lists.
 */
export class LibraryService {
	private readonly database: Database;
	private readonly sortedFiles: LibraryFile[];
	private readonly index: SearchIndex<LibraryFile>;

	constructor(database: Database, catalogue: LibraryFile[]) {
		this.database = database;
		this.sortedFiles = catalogue.toSorted((first, second) => first.title.localeCompare(second.title, "en"));
		this.index = new SearchIndex(this.sortedFiles, getSearchFields);
	}

	/** Orders by relevance when `query.q` is given, and otherwise by title. */
	searchItems(query: LibraryQuery): LibraryPage {
		const { q, offset = 0, limit = LIBRARY_PAGE_SIZE } = query;
		const isEligible = (file: LibraryFile): boolean => matchesFilters(file, query);
		const matches = q
			? this.index.findItems(expandAliases(q), isEligible)
			: this.sortedFiles.filter(isEligible);
		return {
			items: matches.slice(offset, offset + limit).map(createLibraryItem),
			totalCount: matches.length,
		};
	}

	async getFile(itemId: string): Promise<LibraryFile> {
		const [row] = await this.database.select().from(libraryItems).where(eq(libraryItems.id, itemId));
		if (!row) throw new ServiceError("notFound", `No library item has id ${itemId}`);
		return row.file;
	}
}
