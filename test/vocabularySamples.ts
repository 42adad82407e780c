/** Model-written. */
export const VOLCANO_PASSAGE = `Volcanoes form where tectonic plates meet. Deep in the mantle it is so hot that rock melts into magma. The magma rises through the crust and collects in a magma chamber. When the pressure in the magma chamber is too great, the volcano erupts through the main vent.
Lava, ash and gases pour from the crater. The most dangerous hazard is a fast cloud of hot ash called a pyroclastic flow. An eruption of Mount Vesuvius buried Pompeii. People still live near volcanoes because of the fertile soil, and scientists monitor the tectonic plates to predict the next eruption.`;

export const VOLCANO_TABS = {
	Inside: ["magma", "magma chamber", "mantle", "crust", "main vent", "crater", "cone", "pressure"],
	Eruptions: ["lava", "ash cloud", "pyroclastic flow", "lahar", "active", "dormant", "extinct", "viscous"],
	Effects: [
		"evacuate",
		"fertile soil",
		"geothermal",
		"tourism",
		"hazard",
		"monitor",
		"exclusion zone",
		"recovery",
	],
	Starters: [
		"This happens when",
		"As a result,",
		"One effect is",
		"For example,",
		"In the long term,",
		"However,",
		"This means that",
		"In conclusion,",
	],
};

/** The largest bar that the limits allow: 12 tabs of 60 phrases, each 40 characters long. */
export const LARGEST_TABS = Object.fromEntries(
	Array.from({ length: 12 }, (_, tabIndex) => [
		`Consequences and responses ${tabIndex + 101}`,
		Array.from(
			{ length: 60 },
			(_, wordIndex) => `The most important consequence was ${tabIndex + 11}.${wordIndex + 11}`,
		),
	]),
);
