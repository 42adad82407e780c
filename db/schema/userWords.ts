import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { profiles } from "./profiles";

/** "My words": spellings that the checker accepts and the predictor offers at every reading level. */
export const userWords = sqliteTable(
	"userWords",
	{
		profileId: text()
			.notNull()
			.references(() => profiles.id, { onDelete: "cascade" }),
		word: text().notNull(),
	},
	(table) => [primaryKey({ columns: [table.profileId, table.word] })],
);
