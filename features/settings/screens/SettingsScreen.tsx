import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { THEMES } from "@/shared/settings/settings";
import { useSettings, useSettingsStore } from "@/shared/settings/useSettings";
import { Card } from "@/ui/atoms/Card";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import { TabHeader } from "@/ui/molecules/TabHeader";
import { LanguageCard } from "../components/LanguageCard";
import { PageCard } from "../components/PageCard";
import { VoiceCard } from "../components/VoiceCard";

interface SettingsScreenProps {
	headerAccessory?: ReactNode;
	/** Another feature's row for the reading level and spelling card. */
	languageRow?: ReactNode;
	/** Other features' rows, listed above About. */
	children?: ReactNode;
}

export function SettingsScreen({
	headerAccessory,
	languageRow,
	children,
}: SettingsScreenProps): ReactElement {
	const { t } = useTranslation("settings");
	const navigation = useNavigation();
	const store = useSettingsStore();
	const currentTheme = useSettings((settings) => settings.theme);
	return (
		<Screen>
			<TabHeader title={t("title")}>{headerAccessory}</TabHeader>
			<ScreenScroll>
				<VoiceCard />
				<LanguageCard>{languageRow}</LanguageCard>
				<PageCard />
				<Card>
					<FieldHeading label={t("theme.title")} />
					<SegmentedControl
						label={t("theme.title")}
						options={THEMES.map((value) => ({ value, label: t(`theme.options.${value}`) }))}
						value={currentTheme}
						onChange={(theme) => store.setState({ theme })}
					/>
				</Card>
				<RowGroup>
					{children}
					<ListRow
						icon="information-outline"
						label={t("about.title")}
						onPress={() => navigation.navigate("About")}
					/>
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}
