import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { codeRequestSchema, codeVerificationSchema, sessionSchema } from "../../api/contract/auth";
import { ServiceError } from "../http/ServiceError";
import type { AccountService } from "./AccountService";
import { readBearerToken } from "./bearerToken";
import type { SignInCodeService } from "./SignInCodeService";

export interface AuthServices {
	accounts: AccountService;
	signInCodes: SignInCodeService;
}

export const authRoutes: FastifyPluginAsyncZod<AuthServices> = async (app, { accounts, signInCodes }) => {
	app.post("/auth/request", { schema: { body: codeRequestSchema } }, async (request, reply) => {
		await signInCodes.sendCode(request.body.email, request.ip);
		return reply.status(204).send();
	});

	app.post(
		"/auth/verify",
		{ schema: { body: codeVerificationSchema, response: { 200: sessionSchema } } },
		async (request) => {
			const { email, code } = request.body;
			if (!(await signInCodes.redeemCode(email, code)))
				throw new ServiceError("invalidCode", "That code didn't work");
			return { token: await accounts.createSession(email) };
		},
	);

	app.delete("/auth/session", async (request, reply) => {
		await accounts.revokeSession(readBearerToken(request));
		return reply.status(204).send();
	});

	app.delete("/account", async (request, reply) => {
		const account = await accounts.authenticateToken(readBearerToken(request));
		await accounts.deleteAccount(account.email);
		return reply.status(204).send();
	});
};
