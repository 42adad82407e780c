// Model-written texts for journeys.spec.ts.

export const ESSAY_QUESTION = "Explain why volcanoes erupt and why people live near them. Write 300 words.";

/** Each section starts with `starter`, from the Volcanoes bar, and continues with `text`. */
export const ESSAY_SECTIONS = [
	{
		heading: "Causes",
		starter: "A volcano forms when",
		text: "two plates move apart or push together. Deep under the ground it is so hot that the rock melts. This melted rock is called magma, and it rises becuase it is lighter than the rock around it. It collects in a chamber under the mountin. Over many years the preshur builds up, like the gas in a bottle that has been shaken. In the end the crust cannot hold it back, so the volcaino erupts and lava pours out of the crater. Some eruptions are gentle and last for months, but others are over in a few hours. ",
	},
	{
		heading: "Effects",
		starter: "During the eruption,",
		text: "ash and gas are thrown high into the sky. The ash is dangerus because it is hard to breathe and it can make roofs fall in. Lava burns crops, roads and bildings, so familys have to leave their homes in a hurry. Planes cannot fly through the cloud, which means that help can take days to arrive. When the snow on top melts, it mixes with the ash and makes a river of mud. This can bury a whole town. Poor countries often suffer the most, as they do not have enuff money to repair the damage quickly. ",
	},
	{
		heading: "Why people stay",
		starter: "People live nearby because",
		text: "the soil is very fertle, so farmers can grow more food than they could anywhere else. Visitors come to see the crater and spend money in shops and hotels. In Iceland the heat from the ground is used to make electrisity and to warm houses. Sientists now watch for small earthquakes, and they can usually give a warning in time. Many peple have also lived in the same village all their lives and do not want to leave their friends. I think that the benefits are worth the risk, as long as there is a good plan. ",
	},
];

/** The misspellings in ESSAY_SECTIONS, in order. */
export const ESSAY_CORRECTIONS = {
	becuase: "because",
	mountin: "mountain",
	preshur: "pressure",
	volcaino: "volcano",
	dangerus: "dangerous",
	bildings: "buildings",
	familys: "families",
	enuff: "enough",
	fertle: "fertile",
	electrisity: "electricity",
	Sientists: "Scientists",
	peple: "people",
};
