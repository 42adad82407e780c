import type { FastifyInstance } from "fastify";
import { AccountService } from "./auth/AccountService";
import { createCodeMailer } from "./auth/codeMailer";
import { scheduleExpiredRowDeletion } from "./auth/expiredRows";
import { SignInCodeService } from "./auth/SignInCodeService";
import { BackupService } from "./backup/BackupService";
import type { Config } from "./config";
import { createApp } from "./createApp";
import { migrateDatabase, openDatabase } from "./db/database";
import { readCatalogue } from "./library/catalogue";
import { LibraryService, storeCatalogue } from "./library/LibraryService";
import { PictureService } from "./pictures/PictureService";
import { readPictures } from "./pictures/pictureSets";

/** Migrates the database, loads the catalogue and listens. Closing the returned app releases every resource. */
export async function startServer(config: Config): Promise<FastifyInstance> {
	const catalogue = readCatalogue(config.CATALOGUE_DIRECTORY);
	const database = openDatabase(config.DATABASE_URL);
	try {
		await migrateDatabase(database);
		await storeCatalogue(database, catalogue);
		const app = await createApp(config, {
			database,
			accounts: new AccountService(database),
			backups: new BackupService(database),
			library: new LibraryService(database, catalogue),
			pictures: new PictureService(readPictures()),
			signInCodes: new SignInCodeService(database, createCodeMailer(config)),
		});
		const deletionTimer = scheduleExpiredRowDeletion(database, app.log);
		app.addHook("onClose", async () => {
			clearInterval(deletionTimer);
			await database.$client.end();
		});
		await app.listen({ host: config.HOST, port: config.PORT });
		return app;
	} catch (error) {
		await database.$client.end();
		throw error;
	}
}
