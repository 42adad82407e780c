import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/shared/settings/useSettings";
import { Card } from "@/ui/atoms/Card";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { PagePresetPicker } from "./PagePresetPicker";
import { PageSample } from "./PageSample";

export function PageCard(): ReactElement {
	const { t } = useTranslation("settings");
	const navigation = useNavigation();
	const font = useSettings((settings) => settings.font);
	const fontSize = useSettings((settings) => settings.fontSize);
	return (
		<Card endsWithRows>
			<PageSample />
			<PagePresetPicker />
			<RowGroup isPlain>
				<ListRow
					icon="format-font"
					label={t("font.title")}
					value={t("font.summary", { name: t(`font.names.${font}`), size: fontSize })}
					onPress={() => navigation.navigate("FontSettings")}
				/>
				<ListRow
					icon="palette-outline"
					label={t("colours.title")}
					onPress={() => navigation.navigate("ColourSettings")}
				/>
			</RowGroup>
		</Card>
	);
}
