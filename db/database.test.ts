import { sql } from "drizzle-orm";
import { openEmptyDatabase } from "@/test/createFakeStorage";
import { prepareDatabase } from "./database";

const firstMigration = ["CREATE TABLE notes (id TEXT)", "INSERT INTO notes VALUES ('kept')"];

describe("prepareDatabase", () => {
	it("applies only the migrations above the stored version", async () => {
		const { database } = await openEmptyDatabase();
		prepareDatabase(database, [firstMigration]);
		prepareDatabase(database, [firstMigration, ["ALTER TABLE notes ADD title TEXT"]]);
		expect(database.all(sql`SELECT * FROM notes`)).toEqual([{ id: "kept", title: null }]);
	});

	it("rolls back a migration that fails part way", async () => {
		const { database } = await openEmptyDatabase();
		expect(() => prepareDatabase(database, [firstMigration, ["DELETE FROM notes", "INVALID SQL"]])).toThrow();
		expect(database.all(sql`SELECT * FROM notes`)).toEqual([{ id: "kept" }]);
	});
});
