import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface LocalServer {
	url: string;
	close(): Promise<void>;
}

/** Listens on the loopback interface. Port 0 selects a free port. */
export async function startLocalServer(handleRequest: RequestListener, port = 0): Promise<LocalServer> {
	const server = createServer(handleRequest).listen(port, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: async () => {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
