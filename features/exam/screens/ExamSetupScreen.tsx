import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExamTools } from "@/db/schema/examSessions";
import { ItemRow } from "@/shared/items/ItemRow";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { Button } from "@/ui/atoms/Button";
import type { IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { ListRow } from "@/ui/molecules/ListRow";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SwitchRow } from "@/ui/molecules/SwitchRow";
import { AllowedBars } from "../components/AllowedBars";
import { CandidateDetailsRow } from "../components/CandidateDetailsRow";
import { DeviceChecklist } from "../components/DeviceChecklist";
import type { ExamSetupForm } from "../hooks/useExamSetup";
import { TOOL_NAMES } from "../model/examSetup";

interface ExamSetupScreenProps {
	form: ExamSetupForm;
	onChoosePaper(): void;
	onBack(): void;
}

const TOOL_ICONS: Record<keyof ExamTools, IconName> = {
	speech: "volume-high",
	prediction: "lightbulb-on-outline",
	spell: "spellcheck",
	vocab: "view-grid-outline",
	dictation: "microphone-outline",
};

export function ExamSetupScreen({ form, onChoosePaper, onBack }: ExamSetupScreenProps): ReactElement {
	const { t } = useTranslation("exam");
	const { activeProfile } = useProfiles();
	const { setup, paper, updateSetup } = form;
	return (
		<Screen>
			<ScreenHeader title={t("title")} subtitle={activeProfile.name ?? undefined} onBack={onBack} />
			<ScreenScroll>
				<FieldHeading variant="heading" label={t("setup.allowed")} />
				<RowGroup>
					{TOOL_NAMES.map((tool) => (
						<SwitchRow
							key={tool}
							icon={TOOL_ICONS[tool]}
							label={t(`tools.${tool}`)}
							isOn={setup.allowed[tool]}
							onChange={(isOn) => updateSetup({ allowed: { ...setup.allowed, [tool]: isOn } })}
						/>
					))}
				</RowGroup>
				{setup.allowed.vocab && (
					<AllowedBars
						bars={form.bars}
						selectedIds={setup.allowedBarIds}
						onChange={(allowedBarIds) => updateSetup({ allowedBarIds })}
					/>
				)}
				<FieldHeading variant="heading" label={t("setup.paper")} />
				{paper && (
					<ItemRow item={paper} onPress={onChoosePaper}>
						<IconButton
							icon="close"
							label={t("setup.removePaper")}
							onPress={() => updateSetup({ worksheetId: null })}
						/>
					</ItemRow>
				)}
				<RowGroup>
					{!paper && (
						<ListRow
							icon="file-plus-outline"
							label={t("setup.choosePaper")}
							value={t("setup.optional")}
							onPress={onChoosePaper}
						/>
					)}
					<CandidateDetailsRow
						candidate={setup.candidate}
						onChange={(candidate) => updateSetup({ candidate })}
					/>
				</RowGroup>
				<FieldHeading variant="heading" label={t("checklist.title")} />
				<DeviceChecklist allowed={setup.allowed} />
				<Notice message={t("setup.notice")} />
			</ScreenScroll>
			<ScreenFooter>
				<Button label={t("setup.start")} isBusy={form.isStarting} onPress={form.requestStart} />
			</ScreenFooter>
		</Screen>
	);
}
