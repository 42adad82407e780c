import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { OptionRow } from "@/ui/molecules/OptionRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Sheet } from "@/ui/molecules/Sheet";
import type { BarSelection } from "../../hooks/useBarSelection";
import { type BarActions, BarSourceButtons } from "./BarSourceButtons";

interface BarPickerSheetProps {
	isVisible: boolean;
	onClose(): void;
	selection: BarSelection;
	actions: BarActions | null;
}

export function BarPickerSheet({
	isVisible,
	onClose,
	selection,
	actions,
}: BarPickerSheetProps): ReactElement {
	const { t } = useTranslation("vocabulary");

	function runAfterClosing(action: () => void): void {
		onClose();
		action();
	}

	return (
		<Sheet isVisible={isVisible} title={t("panel.chooseBar")} onClose={onClose}>
			<RowGroup isPlain>
				{selection.availableBars.map(({ id, title, subject }) => (
					<OptionRow
						key={id}
						role="radio"
						icon={ITEM_APPEARANCES.vocabBar.icon}
						label={title}
						description={subject ?? undefined}
						isSelected={id === selection.bar?.id}
						onPress={() => runAfterClosing(() => selection.selectBar(id))}
					/>
				))}
			</RowGroup>
			{actions && (
				<BarSourceButtons
					createBar={() => runAfterClosing(actions.createBar)}
					browseResources={() => runAfterClosing(actions.browseResources)}
				/>
			)}
		</Sheet>
	);
}
