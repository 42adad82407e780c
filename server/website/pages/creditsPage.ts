import { type Html, html } from "../html";
import { renderLayout } from "./layout";

export function renderCreditsPage(): Html {
	return renderLayout({
		title: "Credits",
		stylesheet: "form",
		content: html`
			<div class="column">
				<h1>Credits</h1>
				<section class="card">
					<h2>Pictures</h2>
					<p>
						<a href="https://openmoji.org">OpenMoji</a>, the open-source emoji and icon project, under
						<a href="https://creativecommons.org/licenses/by-sa/4.0/">CC BY-SA 4.0</a>.
					</p>
					<p>
						<a href="https://game-icons.net">Game-icons.net</a>, by Lorc, Delapouite and others, under
						<a href="https://creativecommons.org/licenses/by/3.0/">CC BY 3.0</a>.
					</p>
					<p><a href="https://healthicons.org">Health Icons</a>, by Resolve to Save Lives, under the MIT licence.</p>
					<p class="secondary">We resize each picture and put it on a white background.</p>
				</section>
				<section class="card">
					<h2>This website</h2>
					<p>Material Design Icons, by Pictogrammers, under the Apache 2.0 licence.</p>
					<p>The Lexend font, under the SIL Open Font License.</p>
					<p>The vocabulary bars and workspaces were written by an AI model.</p>
				</section>
			</div>`,
	});
}
