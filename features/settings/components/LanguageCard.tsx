import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ACCENTS, getSpellingVariant, READING_LEVELS } from "@/shared/settings/settings";
import { useSettingsStore } from "@/shared/settings/useSettings";
import { Card } from "@/ui/atoms/Card";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { ListRow } from "@/ui/molecules/ListRow";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { Sheet } from "@/ui/molecules/Sheet";

/** `children` are further rows. */
export function LanguageCard({ children }: PropsWithChildren): ReactElement {
	const { t } = useTranslation("settings");
	const store = useSettingsStore();
	const settings = useStore(store);
	const [isChoosingSpelling, setIsChoosingSpelling] = useState(false);
	return (
		<Card endsWithRows>
			<FieldHeading
				label={t("readingLevel.title")}
				value={t(`readingLevel.sizes.${settings.readingLevel}`)}
			/>
			<SegmentedControl
				label={t("readingLevel.title")}
				options={READING_LEVELS.map((value) => ({ value, label: String(value) }))}
				value={settings.readingLevel}
				onChange={(readingLevel) => store.setState({ readingLevel })}
			/>
			<RowGroup isPlain>
				<ListRow
					icon="spellcheck"
					label={t("spelling.title")}
					value={t(`accents.${getSpellingVariant(settings)}`)}
					onPress={() => setIsChoosingSpelling(true)}
				/>
				{children}
			</RowGroup>
			<Sheet
				isVisible={isChoosingSpelling}
				onClose={() => setIsChoosingSpelling(false)}
				title={t("spelling.title")}
			>
				<RowGroup isPlain>
					{[null, ...ACCENTS].map((spellingVariant) => (
						<OptionRow
							key={spellingVariant ?? "accent"}
							role="radio"
							label={t(spellingVariant ? `accents.${spellingVariant}` : "spelling.followAccent")}
							description={t(`spelling.examples.${spellingVariant ?? settings.accent}`)}
							isSelected={spellingVariant === settings.spellingVariant}
							onPress={() => {
								store.setState({ spellingVariant });
								setIsChoosingSpelling(false);
							}}
						/>
					))}
				</RowGroup>
			</Sheet>
		</Card>
	);
}
