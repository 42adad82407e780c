import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DocxOmission } from "@/shared/docx/docx";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { useStyles } from "./OmissionList.styles";

export function OmissionList({ omissions }: { omissions: DocxOmission[] }): ReactElement {
	const { t } = useTranslation("files");
	const styles = useStyles();
	return (
		<View accessible style={styles.panel}>
			<Icon name="information-outline" size={20} tone="textSecondary" />
			<View style={styles.lines}>
				<AppText variant="label">{t("omissionTitle")}</AppText>
				{omissions.map((omission) => (
					<AppText key={omission} variant="caption" tone="textSecondary">
						{t(`omissions.${omission}`)}
					</AppText>
				))}
			</View>
		</View>
	);
}
