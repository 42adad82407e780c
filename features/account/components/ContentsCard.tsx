import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Card } from "@/ui/atoms/Card";
import { IconTile } from "@/ui/atoms/IconTile";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { useStyles } from "./backupCards.styles";

const CONTENTS = [
	{ name: "writing", icon: "text-box-outline", colour: TILE_COLOURS.lime },
	{ name: "files", icon: "file-pdf-box", colour: TILE_COLOURS.blue },
	{ name: "media", icon: "microphone-outline", colour: TILE_COLOURS.pink },
	{ name: "records", icon: "chart-line", colour: TILE_COLOURS.yellow },
	{ name: "profile", icon: "cog-outline", colour: TILE_COLOURS.green },
] as const;

/** Says what a backup sends. */
export function ContentsCard(): ReactElement {
	const { t } = useTranslation("account");
	const styles = useStyles();
	return (
		<Card>
			<FieldHeading label={t("contents.title")} />
			{CONTENTS.map(({ name, icon, colour }) => (
				<View key={name} style={styles.row}>
					<IconTile icon={icon} colour={colour} size={32} />
					<AppText style={styles.text}>{t(`contents.${name}`)}</AppText>
				</View>
			))}
			<View style={styles.footer}>
				<AppText variant="caption" tone="textSecondary" style={styles.text}>
					{t("contents.note")}
				</AppText>
			</View>
		</Card>
	);
}
