import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ResourceBrowser } from "../components/ResourceBrowser";

/** The library's bars, above an open document. */
export function BarResourcesScreen({ navigation }: ScreenProps<"BarResources">): ReactElement {
	const { t } = useTranslation("resources");
	return (
		<Screen>
			<ScreenHeader title={t("title")} subtitle={t("types.vocabbar")} onBack={navigation.goBack} />
			<ResourceBrowser hasTypeSwitch={false} />
		</Screen>
	);
}
