import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { Notice } from "@/ui/molecules/Notice";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { Sheet } from "@/ui/molecules/Sheet";
import { SwitchRow } from "@/ui/molecules/SwitchRow";
import { ORIENTATIONS, PAPER_SIZES } from "../../printing/paper";
import type { BarContent, TabContent } from "../barContent";
import { useBarPrinting } from "./useBarPrinting";

interface PrintFormProps {
	bar: BarContent;
	selectedTab: TabContent;
	onClose(): void;
}

function PrintForm({ bar, selectedTab, onClose }: PrintFormProps): ReactElement {
	const { t } = useTranslation("vocabulary");
	const { options, updateOptions, pageCount, status, printBar } = useBarPrinting(bar, selectedTab);
	return (
		<>
			{bar.tabs.length > 1 && (
				<SegmentedControl
					label={t("tabs")}
					options={[
						{ value: "allTabs", label: t("print.allTabs") },
						{ value: "selectedTab", label: t("print.selectedTab", { name: selectedTab.name }) },
					]}
					value={options.scope}
					onChange={(scope) => updateOptions({ scope })}
				/>
			)}
			<SegmentedControl
				label={t("print.paper")}
				options={PAPER_SIZES.map((value) => ({ value, label: t(`print.${value}`) }))}
				value={options.paperSize}
				onChange={(paperSize) => updateOptions({ paperSize })}
			/>
			<SegmentedControl
				label={t("print.orientation")}
				options={ORIENTATIONS.map((value) => ({ value, label: t(`print.${value}`) }))}
				value={options.orientation}
				onChange={(orientation) => updateOptions({ orientation })}
			/>
			<SwitchRow
				icon="format-size"
				label={t("print.largePrint")}
				isOn={options.isLargePrint}
				onChange={(isLargePrint) => updateOptions({ isLargePrint })}
			/>
			{pageCount === 0 && <Notice message={t("print.noWords")} />}
			{status === "failed" && <Notice isError message={t("print.failed")} />}
			<Button
				icon="printer-outline"
				label={t("print.submit", { count: pageCount })}
				isDisabled={pageCount === 0}
				isBusy={status === "printing"}
				onPress={async () => {
					if (await printBar()) onClose();
				}}
			/>
		</>
	);
}

/** Collects the print options, then opens the system print dialog. */
export function PrintBarSheet({
	isVisible,
	...formProps
}: PrintFormProps & { isVisible: boolean }): ReactElement {
	const { t } = useTranslation("vocabulary");
	return (
		<Sheet
			isVisible={isVisible}
			caption={formProps.bar.title}
			title={t("print.title")}
			onClose={formProps.onClose}
		>
			<PrintForm {...formProps} />
		</Sheet>
	);
}
