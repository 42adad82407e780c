import { writeFileSync } from "node:fs";
import path from "node:path";
import type { LanguageData } from "@/shared/lexicon/languageData";
import { Aligner } from "@/shared/spelling/Aligner";
import { COST_PER_NAT, createEditModel, type EditCostTable, END_MARK } from "@/shared/spelling/editCosts";
import committedTables from "@/shared/spelling/editCosts.json";
import { createLanguageScorer } from "@/shared/spelling/rankCorrections";
import { combineCosts, toSearchKey } from "@/shared/spelling/WordMatcher";
import { normaliseWord } from "@/shared/text/words";
import { type MisspellingRow, readMisspellings } from "./misspellings";
import { readLanguageData } from "./readLanguageData";
import { respellWord } from "./respelling";

type CostTables = Record<"letters" | "sounds", EditCostTable>;

interface Example {
	/** Ends in `END_MARK`. */
	typed: string;
	/** The expected word, then the highest-scoring incorrect words. */
	candidates: { spelling: string; respelling: string; languageScore: number }[];
}

const OUTPUT_PATH = path.join(__dirname, "../../shared/spelling/editCosts.json");
const NEGATIVE_CANDIDATE_COUNT = 6;
/** Bounds the time spent on a rule that applies to most examples. */
const MAX_EXAMPLES_PER_RULE = 2000;
/** The large steps cross ranges where a rule is too costly to be used, so the loss is flat. */
const COST_STEPS = [-10, 10, -2, 2];
/** No edit of a word's letters is free, but the usual spelling of a sound is. */
const MIN_COSTS = { letters: 3, sounds: 0 };
/** In nats. A step that lowers the total loss by less is fitting noise. */
const MIN_LOSS_DECREASE = 1;
/** Bounds the loss of a misspelling that resembles nothing. */
const MIN_PROBABILITY = 0.0005;

function createExample(
	languageData: LanguageData,
	{ misspelling, expected, textBefore }: MisspellingRow,
): Example {
	const { lexicon, soundIndex } = languageData;
	const typed = normaliseWord(misspelling);
	const scoreLanguage = createLanguageScorer(languageData, { text: misspelling, textBefore, textAfter: "" });
	const negativeIds = soundIndex
		.findSimilarWords(typed, "quick")
		.filter(
			({ wordId }) =>
				lexicon.isSuggestible(wordId, "UK") && ![typed, expected].includes(lexicon.getWord(wordId)),
		)
		.map(({ wordId, cost }) => ({ wordId, score: scoreLanguage([wordId]) - cost }))
		.sort((first, second) => second.score - first.score)
		.slice(0, NEGATIVE_CANDIDATE_COUNT)
		.map(({ wordId }) => wordId);
	const candidates = [lexicon.findWordId(expected), ...negativeIds].map((wordId) => {
		const spelling = toSearchKey(lexicon.getWord(wordId));
		return { spelling, respelling: respellWord(spelling), languageScore: scoreLanguage([wordId]) };
	});
	return { typed: toSearchKey(typed) + END_MARK, candidates };
}

/** Sums -ln P(expected word) over `examples`, where P is the softmax of the candidates' scores. */
function computeLoss(tables: CostTables, examples: Example[]): number {
	const letterModel = createEditModel(tables.letters);
	const soundModel = createEditModel(tables.sounds);
	let loss = 0;
	for (const { typed, candidates } of examples) {
		const letterAligner = new Aligner(letterModel, typed);
		const soundAligner = new Aligner(soundModel, typed);
		const weights = candidates.map(({ spelling, respelling, languageScore }) => {
			const soundCost = respelling ? soundAligner.alignText(respelling) : undefined;
			return Math.exp(
				languageScore - combineCosts(letterAligner.alignText(spelling), soundCost) / COST_PER_NAT,
			);
		});
		loss -= Math.log(MIN_PROBABILITY + (weights[0] ?? 0) / weights.reduce((sum, weight) => sum + weight));
	}
	return loss;
}

/** Moves `costs[intended]` up or down for as long as each step lowers `getLoss()` enough. */
function fitCost(
	costs: Record<string, number>,
	intended: string,
	minCost: number,
	getLoss: () => number,
): void {
	let bestCost = costs[intended] ?? minCost;
	let bestLoss = getLoss();
	for (const step of COST_STEPS) {
		while (bestCost + step >= minCost) {
			costs[intended] = bestCost + step;
			const loss = getLoss();
			if (loss > bestLoss - MIN_LOSS_DECREASE) break;
			bestCost += step;
			bestLoss = loss;
		}
	}
	costs[intended] = bestCost;
}

/** Runs one pass of coordinate descent over the listed rules, starting from the committed costs. */
function fitEditCosts(rows: MisspellingRow[]): CostTables {
	const languageData = readLanguageData();
	const { lexicon } = languageData;
	const examples = rows
		.filter(({ expected }) => lexicon.isSuggestible(lexicon.findWordId(expected), "UK"))
		.map((row) => createExample(languageData, row));
	const tables: CostTables = structuredClone(committedTables);
	const printLoss = (stage: string): void =>
		console.log(`Mean loss ${stage}: ${(computeLoss(tables, examples) / examples.length).toFixed(4)}`);

	printLoss("at the start");
	for (const tableName of ["letters", "sounds"] as const) {
		for (const [ruleText, costs] of Object.entries(tables[tableName].rules)) {
			const ruleExamples = examples
				.filter(({ typed }) => typed.includes(ruleText))
				.slice(0, MAX_EXAMPLES_PER_RULE);
			for (const intended of Object.keys(costs)) {
				fitCost(costs, intended, MIN_COSTS[tableName], () => computeLoss(tables, ruleExamples));
			}
		}
		printLoss(`after fitting ${tableName}`);
	}
	return tables;
}

const rows = process.argv[2] ? readMisspellings(process.argv[2]) : [];
if (rows.length > 0) {
	writeFileSync(OUTPUT_PATH, JSON.stringify(fitEditCosts(rows)));
} else {
	console.error(
		"Usage: npm run fit:spelling -- FILE (a header, then tab-separated misspelling, expected, left_context)",
	);
	process.exitCode = 1;
}
