import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell starts about twice as fast as the full browser.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromiumPath(): string {
	const directories = (process.env.PATH ?? "").split(path.delimiter);
	const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
		directories.map((directory) => path.join(directory, name)),
	);
	const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
	if (!executablePath)
		throw new Error(
			`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
		);
	return executablePath;
}
