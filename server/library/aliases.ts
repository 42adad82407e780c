/** Common names of topics that no spelling rule connects with the catalogue's words. */
const ALIASES: [pattern: RegExp, replacement: string][] = [
	[/\b(ww|world war) ?(1|i|one)\b/i, "first world war"],
	[/\b(ww|world war) ?(2|ii|two)\b/i, "second world war"],
];

export function expandAliases(query: string): string {
	return ALIASES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), query);
}
