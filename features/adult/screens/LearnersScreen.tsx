import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { Button } from "@/ui/atoms/Button";
import { type MenuAction, MenuSheet } from "@/ui/molecules/MenuSheet";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import { LearnerRow } from "../components/LearnerRow";
import { useLearnerActions } from "../hooks/useLearnerActions";
import { getLearnerName } from "../services/getLearnerName";

const MAX_NAME_LENGTH = 40;

export function LearnersScreen({ navigation }: ScreenProps<"Learners">): ReactElement {
	const { t } = useTranslation(["adult", "common"]);
	const { profiles, activeProfile, switchProfile } = useProfiles();
	const { addLearner, renameLearner, confirmDeletion } = useLearnerActions();
	const [openSheet, setOpenSheet] = useState<"add" | "menu" | "rename" | null>(null);
	const [menuProfile, setMenuProfile] = useState(activeProfile);
	const closeSheet = (): void => setOpenSheet(null);
	const namePromptProps = { label: t("learners.name"), maxLength: MAX_NAME_LENGTH, onClose: closeSheet };
	const renameAction: MenuAction = {
		icon: "pencil-outline",
		label: t("common:rename"),
		onPress: () => setOpenSheet("rename"),
	};
	const deleteAction: MenuAction = {
		icon: "trash-can-outline",
		label: t("common:delete"),
		isDestructive: true,
		onPress: () => confirmDeletion(menuProfile),
	};

	return (
		<Screen>
			<ScreenHeader title={t("learners.title")} onBack={navigation.goBack} />
			<ScreenScroll>
				<RowGroup>
					{profiles.map((profile) => (
						<LearnerRow
							key={profile.id}
							profile={profile}
							isActive={profile.id === activeProfile.id}
							onSelect={() =>
								profile.id === activeProfile.id ? navigation.goBack() : switchProfile(profile.id)
							}
							onOpenMenu={() => {
								setMenuProfile(profile);
								setOpenSheet("menu");
							}}
						/>
					))}
				</RowGroup>
				<Notice message={t("learners.intro")} />
			</ScreenScroll>
			<ScreenFooter>
				<Button icon="plus" label={t("learners.add")} onPress={() => setOpenSheet("add")} />
			</ScreenFooter>
			<MenuSheet
				isVisible={openSheet === "menu"}
				onClose={closeSheet}
				title={getLearnerName(menuProfile)}
				actions={profiles.length > 1 ? [renameAction, deleteAction] : [renameAction]}
			/>
			<TextPromptSheet
				{...namePromptProps}
				isVisible={openSheet === "add"}
				title={t("learners.add")}
				initialValue=""
				submitLabel={t("learners.addSubmit")}
				onSubmit={addLearner}
			/>
			<TextPromptSheet
				{...namePromptProps}
				isVisible={openSheet === "rename"}
				title={t("common:rename")}
				initialValue={menuProfile.name ?? ""}
				onSubmit={(name) => renameLearner(menuProfile, name)}
			/>
		</Screen>
	);
}
