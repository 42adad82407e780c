import { mergeProfiles } from "./mergeProfiles";

function createProfile(fields) {
	return { formatVersion: 1, name: null, settings: {}, words: [], ...fields };
}

it.each([
	["keeps the words of both without a base", null, ["tor"], ["fell"], ["fell", "tor"]],
	[
		"keeps the words that each side added",
		["tor"],
		["tor", "beck"],
		["tor", "fell"],
		["tor", "fell", "beck"],
	],
	["drops a word that was removed locally", ["tor"], [], ["tor"], []],
	["drops a word that was removed remotely", ["tor"], ["tor"], [], []],
])("%s", (_description, baseWords, localWords, remoteWords, expectedWords) => {
	const { words } = mergeProfiles({
		base: baseWords && createProfile({ words: baseWords }),
		local: createProfile({ words: localWords }),
		remote: createProfile({ words: remoteWords }),
	});
	expect(words).toEqual(expectedWords);
});

it.each([
	[null, "Learner A"],
	["Learner B", "Learner B"],
])("gives a profile named %j the name %j", (localName, expectedName) => {
	const { name } = mergeProfiles({
		base: null,
		local: createProfile({ name: localName }),
		remote: createProfile({ name: "Learner A" }),
	});
	expect(name).toBe(expectedName);
});
