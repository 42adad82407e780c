import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, type TextTone } from "../atoms/AppText";
import { IconButton } from "../atoms/IconButton";
import { Touchable } from "../atoms/Touchable";
import { styles } from "./ScreenHeader.styles";

interface ScreenHeaderProps {
	title?: string;
	subtitle?: string;
	subtitleTone?: TextTone;
	/** Without it, the header has no Back button. */
	onBack?(): void;
	/** Makes the title a Rename button. */
	onRename?(): void;
	/** Icon buttons at the trailing edge. */
	children?: ReactNode;
}

const MAX_FONT_SCALE = 1.4;

/** The header of a screen above the tabs. */
export function ScreenHeader({
	title,
	subtitle,
	subtitleTone = "textSecondary",
	onBack,
	onRename,
	children,
}: ScreenHeaderProps): ReactElement {
	const { t } = useTranslation("common");
	const titles = (
		<>
			{title !== undefined && (
				<AppText role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{title}
				</AppText>
			)}
			{subtitle !== undefined && (
				<AppText
					variant="caption"
					tone={subtitleTone}
					numberOfLines={1}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{subtitle}
				</AppText>
			)}
		</>
	);
	return (
		<View style={[styles.header, !onBack && styles.withoutBack]}>
			{onBack && <IconButton icon="chevron-left" iconSize={28} label={t("back")} onPress={onBack} />}
			{onRename ? (
				<Touchable accessibilityHint={t("rename")} onPress={() => onRename()} style={styles.titles}>
					{titles}
				</Touchable>
			) : (
				<View style={styles.titles}>{titles}</View>
			)}
			{children}
		</View>
	);
}
