CREATE TABLE `backupAccounts` (
	`profileId` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`sessionState` text NOT NULL,
	`isEnabled` integer DEFAULT false NOT NULL,
	`needsComparison` integer NOT NULL,
	`restoreState` text,
	`lastBackupAt` integer,
	`reportedProblem` text,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `backupQueue` (
	`itemId` text NOT NULL,
	`profileId` text NOT NULL,
	`kind` text NOT NULL,
	`revision` integer DEFAULT 1 NOT NULL,
	`syncedRevision` integer DEFAULT 0 NOT NULL,
	`etag` text,
	`sentEtag` text,
	`syncedText` text,
	PRIMARY KEY(`itemId`, `profileId`),
	FOREIGN KEY (`profileId`) REFERENCES `backupAccounts`(`profileId`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`title` text NOT NULL,
	`hasCustomTitle` integer DEFAULT false NOT NULL,
	`format` text DEFAULT 'native' NOT NULL,
	`sourceUri` text,
	`sourceFormat` text,
	`isSourceWritePending` integer DEFAULT false NOT NULL,
	`worksheetId` text,
	`examSessionId` text,
	`vocabBarId` text,
	`vocabTabId` text,
	`wordCount` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`plainText` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`worksheetId`) REFERENCES `worksheets`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`vocabBarId`) REFERENCES `vocabBars`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `documents_profile` ON `documents` (`profileId`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `examSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`documentId` text NOT NULL,
	`worksheetId` text,
	`allowed` text NOT NULL,
	`allowedBarIds` text NOT NULL,
	`candidate` text NOT NULL,
	`exits` text NOT NULL,
	`recoveryCodeUsedAt` integer,
	`state` text NOT NULL,
	`startedAt` integer,
	`endedAt` integer,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`worksheetId`) REFERENCES `worksheets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `pictures` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`imagePath` text NOT NULL,
	`mimeType` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`altText` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pictures_document` ON `pictures` (`documentId`);--> statement-breakpoint
CREATE TABLE `voiceNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerType` text NOT NULL,
	`ownerId` text NOT NULL,
	`documentId` text,
	`workspaceId` text,
	`audioPath` text NOT NULL,
	`durationSec` integer NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`workspaceId`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `voiceNotes_document` ON `voiceNotes` (`documentId`);--> statement-breakpoint
CREATE INDEX `voiceNotes_workspace` ON `voiceNotes` (`workspaceId`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`colour` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `userWords` (
	`profileId` text NOT NULL,
	`word` text NOT NULL,
	PRIMARY KEY(`profileId`, `word`),
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vocabBars` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`title` text NOT NULL,
	`origin` text NOT NULL,
	`libraryItemId` text,
	`libraryItemVersion` integer,
	`subject` text,
	`ageBand` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vocabBars_profile` ON `vocabBars` (`profileId`);--> statement-breakpoint
CREATE TABLE `vocabTabs` (
	`id` text PRIMARY KEY NOT NULL,
	`barId` text NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	`order` integer NOT NULL,
	`words` text NOT NULL,
	FOREIGN KEY (`barId`) REFERENCES `vocabBars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vocabTabs_bar` ON `vocabTabs` (`barId`);--> statement-breakpoint
CREATE TABLE `worksheets` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`title` text NOT NULL,
	`filePath` text NOT NULL,
	`format` text NOT NULL,
	`pageCount` integer,
	`fieldCount` integer DEFAULT 0 NOT NULL,
	`fieldValues` text DEFAULT '{}' NOT NULL,
	`answerBoxes` text DEFAULT '[]' NOT NULL,
	`writtenFieldNames` text DEFAULT '[]' NOT NULL,
	`viewMode` text DEFAULT 'page' NOT NULL,
	`readingPosition` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `worksheets_profile` ON `worksheets` (`profileId`);--> statement-breakpoint
CREATE TABLE `cells` (
	`id` text PRIMARY KEY NOT NULL,
	`workspaceId` text NOT NULL,
	`kind` text NOT NULL,
	`text` text,
	`imagePath` text,
	`imageAspectRatio` real,
	`voiceNoteId` text,
	`colour` text NOT NULL,
	`order` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	`locked` integer NOT NULL,
	FOREIGN KEY (`workspaceId`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cells_workspace` ON `cells` (`workspaceId`);--> statement-breakpoint
CREATE TABLE `links` (
	`id` text PRIMARY KEY NOT NULL,
	`workspaceId` text NOT NULL,
	`fromCellId` text NOT NULL,
	`toCellId` text NOT NULL,
	FOREIGN KEY (`workspaceId`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `links_workspace` ON `links` (`workspaceId`);--> statement-breakpoint
CREATE TABLE `workspaces` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`profileId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`origin` text NOT NULL,
	`libraryItemId` text,
	`libraryItemVersion` integer,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `workspaces_profile` ON `workspaces` (`profileId`);--> statement-breakpoint
CREATE TABLE `writingEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`type` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `writingEvents_document` ON `writingEvents` (`documentId`,`at`,`type`);