import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AGE_BANDS, LIBRARY_ITEM_TYPES, SUBJECTS } from "@/api/contract/library";
import { formatAgeBand } from "@/shared/vocabulary/formatAgeBand";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { ChipGroup } from "@/ui/molecules/ChipGroup";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { SearchField } from "@/ui/molecules/SearchField";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { Sheet } from "@/ui/molecules/Sheet";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import type { ResourceFilters } from "../hooks/useResourceSearch";
import { useStyles } from "./ResourceFilterControls.styles";

interface ResourceFilterControlsProps {
	filters: ResourceFilters;
	onChange(changes: Partial<ResourceFilters>): void;
	hasTypeSwitch: boolean;
}

const ALL_SUBJECTS = "all";

export function ResourceFilterControls({
	filters,
	onChange,
	hasTypeSwitch,
}: ResourceFilterControlsProps): ReactElement {
	const { t } = useTranslation("resources");
	const styles = useStyles();
	const [isAgeSheetVisible, setIsAgeSheetVisible] = useState(false);

	function getAgeLabel(ageBand: string | undefined): string {
		return ageBand ? formatAgeBand(ageBand) : t("allAges");
	}

	return (
		<View style={styles.controls}>
			<SearchField label={t("search")} query={filters.text} onChange={(text) => onChange({ text })}>
				<Touchable
					aria-label={`${t("ageFilter")}, ${getAgeLabel(filters.ageBand)}`}
					onPress={() => setIsAgeSheetVisible(true)}
					style={[styles.ageButton, filters.ageBand && styles.activeAgeButton]}
				>
					{filters.ageBand ? (
						<AppText variant="label" colour={ON_TILE_COLOUR} maxFontSizeMultiplier={1.3}>
							{formatAgeBand(filters.ageBand, "short")}
						</AppText>
					) : (
						<Icon name="tune-variant" size={22} tone="textSecondary" />
					)}
				</Touchable>
			</SearchField>
			{hasTypeSwitch && (
				<SegmentedControl
					label={t("typeLabel")}
					options={LIBRARY_ITEM_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
					value={filters.type}
					onChange={(type) => onChange({ type })}
				/>
			)}
			<ChipGroup<string>
				label={t("subjectLabel")}
				options={[
					{ value: ALL_SUBJECTS, label: t("allSubjects") },
					...SUBJECTS.map((value) => ({ value, label: value })),
				]}
				value={filters.subject ?? ALL_SUBJECTS}
				onChange={(subject) => onChange({ subject: subject === ALL_SUBJECTS ? undefined : subject })}
			/>
			<Sheet isVisible={isAgeSheetVisible} title={t("ageFilter")} onClose={() => setIsAgeSheetVisible(false)}>
				<RowGroup isPlain>
					{[undefined, ...AGE_BANDS].map((ageBand) => (
						<OptionRow
							key={ageBand ?? "all"}
							role="radio"
							label={getAgeLabel(ageBand)}
							isSelected={ageBand === filters.ageBand}
							onPress={() => {
								setIsAgeSheetVisible(false);
								onChange({ ageBand });
							}}
						/>
					))}
				</RowGroup>
			</Sheet>
		</View>
	);
}
