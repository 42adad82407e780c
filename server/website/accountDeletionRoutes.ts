import formBody from "@fastify/formbody";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { emailSchema, signInCodeSchema } from "../../api/contract/auth";
import type { AuthServices } from "../auth/authRoutes";
import { sendPage } from "./html";
import { renderCodePage, renderDeletedPage, renderEmailPage } from "./pages/accountDeletionPages";

// The handlers validate the field that the user typed, so that its error appears beside it.
const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = z.object({ email: emailSchema, code: z.string() });

/** The mailed code authorises the deletion, so the website needs no session, cookie or CSRF token. */
export const accountDeletionRoutes: FastifyPluginAsyncZod<AuthServices> = async (
	app,
	{ accounts, signInCodes },
) => {
	await app.register(formBody);

	app.get("/delete-account", async (_request, reply) =>
		sendPage(reply, renderEmailPage({ email: "", isInvalid: false })),
	);

	app.post("/delete-account", { schema: { body: emailFormSchema } }, async (request, reply) => {
		const { data: email } = emailSchema.safeParse(request.body.email);
		if (!email)
			return sendPage(reply.status(400), renderEmailPage({ email: request.body.email, isInvalid: true }));
		await signInCodes.sendCode(email, request.ip);
		return sendPage(reply, renderCodePage({ email, isInvalid: false }));
	});

	app.post("/delete-account/confirm", { schema: { body: codeFormSchema } }, async (request, reply) => {
		const { email } = request.body;
		const { data: code } = signInCodeSchema.safeParse(request.body.code);
		if (!code || !(await signInCodes.redeemCode(email, code)))
			return sendPage(reply.status(401), renderCodePage({ email, isInvalid: true }));
		await accounts.deleteAccount(email);
		return sendPage(reply, renderDeletedPage());
	});
};
