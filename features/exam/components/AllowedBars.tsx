import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { Notice } from "@/ui/molecules/Notice";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";

interface AllowedBarsProps {
	bars: { id: string; title: string }[];
	selectedIds: string[];
	onChange(selectedIds: string[]): void;
}

export function AllowedBars({ bars, selectedIds, onChange }: AllowedBarsProps): ReactElement {
	const { t } = useTranslation("exam");
	if (bars.length === 0) return <Notice message={t("setup.noBars")} />;

	function toggleBar(barId: string): void {
		onChange(
			selectedIds.includes(barId) ? selectedIds.filter((id) => id !== barId) : [...selectedIds, barId],
		);
	}

	return (
		<>
			<FieldHeading variant="heading" label={t("setup.bars")} />
			<RowGroup>
				{bars.map(({ id, title }) => (
					<OptionRow
						key={id}
						role="checkbox"
						label={title}
						isSelected={selectedIds.includes(id)}
						onPress={() => toggleBar(id)}
					/>
				))}
			</RowGroup>
			{selectedIds.length === 0 && <Notice message={t("setup.tickBars")} />}
		</>
	);
}
