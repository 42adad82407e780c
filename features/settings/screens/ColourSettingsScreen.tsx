import { colord, type HslColor } from "colord";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { ensureContrast, hasReadableContrast, type PageColours } from "@/shared/settings/pageColours";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { Card } from "@/ui/atoms/Card";
import { Notice } from "@/ui/molecules/Notice";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { ColourSliders } from "../components/ColourSliders";
import { PageSample } from "../components/PageSample";

type ColourTarget = keyof PageColours;

const COLOUR_TARGETS: ColourTarget[] = ["bgColour", "textColour"];

function convertToHex(colour: HslColor): string {
	return colord(colour).toHex().toUpperCase();
}

export function ColourSettingsScreen({ navigation }: ScreenProps<"ColourSettings">): ReactElement {
	const { t } = useTranslation("settings");
	const store = useSettingsStore();
	const [target, setTarget] = useState<ColourTarget>("bgColour");
	// The sliders show the writer's choice. The saved text colour may differ from it, to keep its contrast.
	const [chosenColours, setChosenColours] = useState<Record<ColourTarget, HslColor>>(() => ({
		bgColour: colord(store.getState().bgColour).toHsl(),
		textColour: colord(store.getState().textColour).toHsl(),
	}));
	const isTextAdjusted = !hasReadableContrast(
		convertToHex(chosenColours.textColour),
		convertToHex(chosenColours.bgColour),
	);

	function changeColour(colour: HslColor): void {
		const nextColours = { ...chosenColours, [target]: colour };
		const bgColour = convertToHex(nextColours.bgColour);
		setChosenColours(nextColours);
		store.setState({ bgColour, textColour: ensureContrast(convertToHex(nextColours.textColour), bgColour) });
	}

	return (
		<Screen>
			<ScreenHeader title={t("colours.title")} onBack={navigation.goBack} />
			<PageSample isPinned />
			<ScreenScroll>
				<Card>
					<SegmentedControl
						label={t("colours.target")}
						options={COLOUR_TARGETS.map((value) => ({ value, label: t(`colours.targets.${value}`) }))}
						value={target}
						onChange={setTarget}
					/>
					<ColourSliders colour={chosenColours[target]} onChange={changeColour} />
				</Card>
				{isTextAdjusted && <Notice message={t("colours.adjusted")} />}
			</ScreenScroll>
		</Screen>
	);
}
