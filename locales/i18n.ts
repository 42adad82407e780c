// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import account from "./en/account.json";
import adult from "./en/adult.json";
import analytics from "./en/analytics.json";
import common from "./en/common.json";
import dictation from "./en/dictation.json";
import editor from "./en/editor.json";
import exam from "./en/exam.json";
import files from "./en/files.json";
import home from "./en/home.json";
import prediction from "./en/prediction.json";
import reader from "./en/reader.json";
import resources from "./en/resources.json";
import settings from "./en/settings.json";
import spelling from "./en/spelling.json";
import vocabulary from "./en/vocabulary.json";
import voiceNotes from "./en/voiceNotes.json";
import workspace from "./en/workspace.json";

const englishResources = {
	account,
	adult,
	analytics,
	common,
	dictation,
	editor,
	exam,
	files,
	home,
	prediction,
	reader,
	resources,
	settings,
	spelling,
	vocabulary,
	voiceNotes,
	workspace,
};

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "common";
		resources: typeof englishResources;
	}
}

void i18next.use(initReactI18next).init({
	lng: "en",
	defaultNS: "common",
	resources: { en: englishResources },
	initAsync: false,
	// React Native text needs no escaping. Code that builds HTML escapes the translated string itself.
	interpolation: { escapeValue: false },
});

export { i18next };
