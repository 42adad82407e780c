import { findChild, findChildren, type XmlElement } from "./xml";

const SCRIPT_DIGITS = { "^": "⁰¹²³⁴⁵⁶⁷⁸⁹", _: "₀₁₂₃₄₅₆₇₈₉" };
const ROOT_SIGNS: Record<string, string> = { "": "√", "2": "√", "3": "∛", "4": "∜" };
/** A number, one symbol, or one bracketed group. */
const SINGLE_TERM_PATTERN = /^([\d.]+|.|\([^()]*\))$/u;
const COMBINING_CIRCUMFLEX = "\u0302";
const COMBINING_OVERLINE = "\u0305";

function groupTerm(text: string): string {
	return SINGLE_TERM_PATTERN.test(text) ? text : `(${text})`;
}

function formatScript(operator: "^" | "_", text: string): string {
	if (/^\d*$/.test(text))
		return text.replace(/\d/g, (digit) => SCRIPT_DIGITS[operator].charAt(Number(digit)));
	return operator + groupTerm(text);
}

/** Converts an Office Math element to linear text, such as "x=(-b±√(b²-4ac))/(2a)". */
export function formatEquation(element: XmlElement | undefined): string {
	if (!element) return "";
	const formatPart = (name: string): string => formatEquation(findChild(element, name)).trim();
	const joinParts = (name: string, separator: string): string =>
		findChildren(element, name).map(formatEquation).join(separator);
	const formatScripts = (): string =>
		formatScript("_", formatPart("m:sub")) + formatScript("^", formatPart("m:sup"));
	const getProperty = (name: string): string | undefined =>
		findChild(findChild(element, `${element.name}Pr`), name)?.attributes["m:val"];

	switch (element.name) {
		case "m:t":
		case "w:t":
			return element.text;
		case "w:del":
			return "";
		case "m:f": {
			const separator = getProperty("m:type") === "noBar" ? "¦" : "/";
			return groupTerm(formatPart("m:num")) + separator + groupTerm(formatPart("m:den"));
		}
		case "m:sSup":
		case "m:sSub":
		case "m:sSubSup":
			return formatPart("m:e") + formatScripts();
		case "m:sPre":
			return formatScripts() + formatPart("m:e");
		case "m:rad": {
			const degree = formatPart("m:deg");
			return (ROOT_SIGNS[degree] ?? `${formatScript("^", degree)}√`) + groupTerm(formatPart("m:e"));
		}
		case "m:nary":
			return `${getProperty("m:chr") ?? "∫"}${formatScripts()} ${formatPart("m:e")}`;
		case "m:d": {
			const content = joinParts("m:e", getProperty("m:sepChr") ?? "|");
			return (getProperty("m:begChr") ?? "(") + content + (getProperty("m:endChr") ?? ")");
		}
		case "m:func":
			return `${formatPart("m:fName")} ${groupTerm(formatPart("m:e"))}`;
		case "m:limLow":
			return formatPart("m:e") + formatScript("_", formatPart("m:lim"));
		case "m:limUpp":
			return formatPart("m:e") + formatScript("^", formatPart("m:lim"));
		case "m:acc":
			return groupTerm(formatPart("m:e")) + (getProperty("m:chr") ?? COMBINING_CIRCUMFLEX);
		case "m:bar":
			return groupTerm(formatPart("m:e")) + COMBINING_OVERLINE;
		case "m:m":
			return joinParts("m:mr", "; ");
		case "m:mr":
			return joinParts("m:e", ", ");
		case "m:eqArr":
			return joinParts("m:e", "; ");
		case "m:oMathPara":
			return joinParts("m:oMath", "; ");
		default:
			return formatSequence(element.children);
	}
}

/** Separates a term from its neighbour where joining would change the value: 1½ is "1 1/2", not "11/2". */
function formatSequence(elements: XmlElement[]): string {
	let sequence = "";
	let isLastTermOpen = false;
	for (const element of elements) {
		const text = formatEquation(element);
		if (text === "") continue;
		const needsSpace = isLastTermOpen
			? /^[\p{L}\d(]/u.test(text)
			: ["m:f", "m:func"].includes(element.name) && /[\p{L}\p{N})]$/u.test(sequence);
		sequence += needsSpace ? ` ${text}` : text;
		isLastTermOpen = ["m:f", "m:rad"].includes(element.name) || /[_^].$/u.test(text);
	}
	return sequence;
}
