import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import licences from "@/assets/licences.json";
import type { ScreenProps } from "@/shared/navigation/routes";
import { AppText } from "@/ui/atoms/AppText";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { Sheet } from "@/ui/molecules/Sheet";

export function LicencesScreen({ navigation }: ScreenProps<"Licences">): ReactElement {
	const { t } = useTranslation("settings");
	const [sheet, setSheet] = useState({ isVisible: false, name: "", text: "" });
	return (
		<Screen>
			<ScreenHeader title={t("about.licences")} onBack={navigation.goBack} />
			<ScreenScroll>
				<RowGroup>
					{licences.map((licence) => (
						<ListRow
							key={licence.name}
							label={licence.name}
							onPress={() => setSheet({ isVisible: true, ...licence })}
						/>
					))}
				</RowGroup>
			</ScreenScroll>
			<Sheet
				isVisible={sheet.isVisible}
				title={sheet.name}
				onClose={() => setSheet({ ...sheet, isVisible: false })}
			>
				<AppText variant="caption" tone="textSecondary">
					{sheet.text}
				</AppText>
			</Sheet>
		</Screen>
	);
}
