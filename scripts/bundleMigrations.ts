/** Collects drizzle-kit's SQL migrations into one JSON module, which Metro, Jest and Node can all import. */
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "db/migrations" });
const statementsByVersion = migrations.map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync("db/migrations/statements.json", `${JSON.stringify(statementsByVersion, null, "\t")}\n`);
