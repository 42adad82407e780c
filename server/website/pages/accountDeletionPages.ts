import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../api/contract/auth";
import { type Html, html } from "../html";
import { renderIcon } from "./icons";
import { renderEmptyState, renderLayout } from "./layout";

const INVALID_INPUT_ATTRIBUTES = html`aria-invalid="true" aria-describedby="field-error" autofocus`;

interface FormState {
	email: string;
	/** Whether the value that the user last submitted was refused. */
	isInvalid: boolean;
}

function renderFieldError(message: string): Html {
	return html`<p class="row field-error" id="field-error" role="alert">${renderIcon("alert-circle-outline")}${message}</p>`;
}

export function renderEmailPage({ email, isInvalid }: FormState): Html {
	return renderLayout({
		title: "Delete your account",
		stylesheet: "form",
		content: html`
			<form class="column" method="post" action="/delete-account" novalidate>
				<h1>Delete your account</h1>
				<p class="secondary">We'll email you a code first, to check that it's you.</p>
				<div class="card">
					<p class="row">${renderIcon("cloud-off-outline")}Your account and your cloud copies are deleted for good.</p>
					<p class="row">${renderIcon("cellphone-check")}Work on your phone or tablet stays there.</p>
				</div>
				<div class="field">
					<label for="email">Email</label>
					<input id="email" name="email" type="email" autocomplete="email" value="${email}" required
						${isInvalid && INVALID_INPUT_ATTRIBUTES}>
					${isInvalid && renderFieldError("Type an email like name@example.com")}
				</div>
				<button class="button">Email me a code</button>
			</form>`,
	});
}

export function renderCodePage({ email, isInvalid }: FormState): Html {
	return renderLayout({
		title: "Check your email",
		stylesheet: "form",
		content: html`
			<form class="column" method="post" action="/delete-account/confirm" novalidate>
				<h1>Check your email</h1>
				<p class="secondary">We sent a code to <strong>${email}</strong>. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.</p>
				<input type="hidden" name="email" value="${email}">
				<div class="field">
					<label for="code">${SIGN_IN_CODE_LENGTH}-digit code</label>
					<input id="code" class="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
						${isInvalid && INVALID_INPUT_ATTRIBUTES}>
					${isInvalid && renderFieldError("That code didn't work")}
				</div>
				<div class="card">
					<p class="row">${renderIcon("alert-outline")}This deletes your account and your cloud copies. You can't undo it.</p>
				</div>
				<button class="button danger">Delete my account</button>
				<button class="button plain" formaction="/delete-account">Send a new code</button>
				<a class="button plain" href="/">Keep my account</a>
			</form>`,
	});
}

export function renderDeletedPage(): Html {
	return renderLayout({
		title: "Your account is deleted",
		content: renderEmptyState({
			icon: "check",
			heading: html`<h1>Your account is deleted</h1>`,
			message: "Your cloud copies are gone. Work on your phone or tablet is still there.",
		}),
	});
}
