import costTables from "./editCosts.json";

/** The characters that typed text is reduced to. */
const ALPHABET = "abcdefghijklmnopqrstuvwxyz'";

/** Ends every word and respelling, so that a rule can name a word's end. */
export const END_MARK = "$";

/** Costs are integers, which an interpreter handles without allocation. This many make one nat. */
export const COST_PER_NAT = 10;

/** The cost of adding, omitting or replacing `END_MARK`. It exceeds the cost of any valid alignment. */
export const FORBIDDEN_COST = 4000;

/** Typed text resembles intended text when the edit between them costs at most this. */
export const MAX_SIMILAR_COST = 19;

/** A symbol is a character code below this. */
const SYMBOL_COUNT = 128;

/** Writers are wrong less often about a word's first letter. */
const INITIAL_EDIT_FACTOR = 1.5;

/** One table of editCosts.json. */
export interface EditCostTable {
	/** The cost of a substitution that no rule lists. */
	substitution: number;
	/** The cost of an omission or an insertion that no rule lists. */
	gap: number;
	transposition: number;
	omittedDouble: number;
	addedDouble: number;
	/** Listed edits by typed text, then by intended text. A gap pairs one character with an empty string. */
	rules: Record<string, Record<string, number>>;
}

/** A rule with more than one character on either side. */
interface SpanRule {
	typed: string;
	intended: string;
	cost: number;
}

/** The edits that type one letter for at most one symbol. */
interface LetterEdits {
	insertion: number;
	/** By intended symbol. */
	substitutions: number[];
	/** The intended symbols that the letter resembles, including itself. */
	similarSymbols: number[];
}

/** An `EditCostTable` indexed by symbol, so that a search does no string lookups. */
export class EditCosts {
	/** By intended symbol. */
	readonly omissions: number[];
	readonly transposition: number;
	readonly omittedDouble: number;
	readonly addedDouble: number;
	private readonly editsByLetter = new Map<string, LetterEdits>();
	private readonly spanRulesByStart = new Map<string, SpanRule[]>();

	/** Every cost in `table` is multiplied by `factor`. */
	constructor(
		private readonly table: EditCostTable,
		private readonly factor: number,
	) {
		this.omissions = this.listSymbolCosts("", table.gap);
		this.transposition = this.scaleCost(table.transposition);
		this.omittedDouble = this.scaleCost(table.omittedDouble);
		this.addedDouble = this.scaleCost(table.addedDouble);
		for (const letter of ALPHABET + END_MARK) this.editsByLetter.set(letter, this.createLetterEdits(letter));
		this.indexSpanRules();
	}

	/** `letter` is in `ALPHABET`, or is `END_MARK`. */
	getLetterEdits(letter: string): LetterEdits {
		return this.editsByLetter.get(letter) as LetterEdits;
	}

	/** Lists the rules whose typed text is `letter`, or starts with both letters. */
	listSpanRules(letter: string, nextLetter: string): SpanRule[] {
		return this.spanRulesByStart.get(letter + nextLetter) ?? this.spanRulesByStart.get(letter) ?? [];
	}

	private createLetterEdits(letter: string): LetterEdits {
		const { rules, gap, substitution } = this.table;
		const isEnd = letter === END_MARK;
		const substitutions = this.listSymbolCosts(letter, isEnd ? FORBIDDEN_COST : substitution);
		substitutions[letter.charCodeAt(0)] = 0;
		const insertion = isEnd ? FORBIDDEN_COST : this.scaleCost(rules[letter]?.[""] ?? gap);
		const similarSymbols = [letter, ...Object.keys(rules[letter] ?? {})]
			.filter((intended) => intended.length === 1)
			.map((intended) => intended.charCodeAt(0))
			.filter((symbol) => (substitutions[symbol] as number) <= MAX_SIMILAR_COST);
		return { insertion, substitutions, similarSymbols };
	}

	private indexSpanRules(): void {
		// A letter's own rules come first, so that the list of each pair can start from them.
		const entries = Object.entries(this.table.rules).sort(
			([first], [second]) => first.length - second.length,
		);
		for (const [typed, costs] of entries) {
			const rules = Object.entries(costs)
				.filter(([intended]) => intended !== "" && typed.length + intended.length > 2)
				.map(([intended, cost]) => ({ typed, intended, cost: this.scaleCost(cost) }));
			const shorterRules = this.listSpanRules(typed.charAt(0), typed.charAt(1));
			this.spanRulesByStart.set(typed.slice(0, 2), [...shorterRules, ...rules]);
		}
	}

	/** Returns the cost of writing `typed` for each intended symbol. */
	private listSymbolCosts(typed: string, defaultCost: number): number[] {
		const costs = new Array<number>(SYMBOL_COUNT).fill(this.scaleCost(defaultCost));
		costs[END_MARK.charCodeAt(0)] = FORBIDDEN_COST;
		for (const [intended, cost] of Object.entries(this.table.rules[typed] ?? {})) {
			if (intended.length === 1) costs[intended.charCodeAt(0)] = this.scaleCost(cost);
		}
		return costs;
	}

	private scaleCost(cost: number): number {
		return Math.round(cost * this.factor);
	}
}

/** The costs of edits at the first typed letter, and at every later one. */
export interface EditModel {
	initial: EditCosts;
	later: EditCosts;
}

export function createEditModel(table: EditCostTable): EditModel {
	return { initial: new EditCosts(table, INITIAL_EDIT_FACTOR), later: new EditCosts(table, 1) };
}

/** Edits between a word's letters and typed letters. */
export const LETTER_COSTS = createEditModel(costTables.letters);

/** Edits between a word's respelling, which has one symbol for each sound, and typed letters. */
export const SOUND_COSTS = createEditModel(costTables.sounds);
