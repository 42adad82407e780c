import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface ServerProcess {
	url: string;
	logLines: string[];
	/** Sends `signal` and returns the exit code. */
	stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point in a child process on a free loopback port, with no variables but these. */
export async function spawnServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
	const child = spawn(process.execPath, ["--import", "tsx", "main.ts"], {
		cwd: "server",
		env: { ...environment, NODE_ENV: "production", HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info" },
		stdio: ["ignore", "pipe", "inherit"],
	});
	const closed = once(child, "close");
	const logLines: string[] = [];
	const url = await new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			logLines.push(line);
			const listeningUrl = line.match(/Server listening at (http:[^"]+)/)?.[1];
			if (listeningUrl) resolve(listeningUrl);
		});
		child.on("close", (exitCode) =>
			reject(new Error(`The server exited with code ${exitCode} before listening`)),
		);
	});
	return {
		url,
		logLines,
		stop: async (signal = "SIGTERM") => {
			child.kill(signal);
			await closed;
			return child.exitCode;
		},
	};
}
