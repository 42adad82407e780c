import {
	AGE_BANDS,
	LIBRARY_ITEM_TYPES,
	type LibraryQuery,
	MAX_LIBRARY_QUERY_LENGTH,
	SUBJECTS,
} from "../../../api/contract/library";
import { type Html, html } from "../html";
import { renderIcon } from "./icons";
import { AGE_BAND_LABELS, TYPE_LABELS } from "./labels";

interface Filter {
	parameter: "type" | "subject" | "ageBand";
	label: string;
	className: "segments" | "chips";
	/** The option without a value clears the filter. */
	options: { label: string; value?: string }[];
}

const FILTERS: Filter[] = [
	{
		parameter: "type",
		label: "Type",
		className: "segments",
		options: [
			{ label: "All" },
			...LIBRARY_ITEM_TYPES.map((value) => ({ label: `${TYPE_LABELS[value]}s`, value })),
		],
	},
	{
		parameter: "subject",
		label: "Subject",
		className: "chips",
		options: [{ label: "All subjects" }, ...SUBJECTS.map((value) => ({ label: value, value }))],
	},
	{
		parameter: "ageBand",
		label: "Age",
		className: "chips",
		options: [{ label: "All ages" }, ...AGE_BANDS.map((value) => ({ label: AGE_BAND_LABELS[value], value }))],
	},
];

export function getBrowsePath(query: LibraryQuery): string {
	const parameters = new URLSearchParams();
	for (const [name, value] of Object.entries(query)) if (value) parameters.set(name, String(value));
	return parameters.size > 0 ? `/?${parameters}` : "/";
}

function renderFilter({ parameter, label, className, options }: Filter, query: LibraryQuery): Html {
	const links = options.map((option) => {
		const path = getBrowsePath({ ...query, [parameter]: option.value, offset: 0 });
		return html`<a href="${path}" aria-current="${String(query[parameter] === option.value)}">${option.label}</a>`;
	});
	return html`<nav class="${className}" aria-label="${label}">${links}</nav>`;
}

function renderSearchForm(query: LibraryQuery): Html {
	const filterInputs = FILTERS.map(
		({ parameter }) =>
			query[parameter] && html`<input type="hidden" name="${parameter}" value="${query[parameter]}">`,
	);
	return html`
		<form class="search" role="search" action="/">
			<input type="search" name="q" value="${query.q}" maxlength="${MAX_LIBRARY_QUERY_LENGTH}"
				aria-label="Search a topic or a word" placeholder="Search a topic or a word">
			${filterInputs}
			<button class="button" aria-label="Search">${renderIcon("magnify")}</button>
		</form>`;
}

/** Renders the search form and the filters. Each control keeps the values of the others. */
export function renderBrowseFilters(query: LibraryQuery): Html {
	return html`
		<div class="filters">
			${renderSearchForm(query)}
			<a class="button skip-link" href="#results">Skip to results</a>
			${FILTERS.map((filter) => renderFilter(filter, query))}
		</div>`;
}
