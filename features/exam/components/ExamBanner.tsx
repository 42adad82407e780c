import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { Touchable } from "@/ui/atoms/Touchable";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { styles } from "./ExamBanner.styles";

interface ExamBannerProps {
	startedAt: number | null;
	/** Omits the leading icon, where the banner shares a phone's width with buttons. */
	isCompact: boolean;
	onEnd(): void;
}

const CLOCK_INTERVAL_MS = 5000;
const TEXT_PROPS = { colour: ON_TILE_COLOUR, maxFontSizeMultiplier: 1.4 };

export function ExamBanner({ startedAt, isCompact, onEnd }: ExamBannerProps): ReactElement {
	const { t } = useTranslation("exam");
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const clockTimer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
		return () => clearInterval(clockTimer);
	}, []);
	const minuteCount = Math.max(0, differenceInMinutes(now, startedAt ?? now));
	const variant = isCompact ? "label" : "strong";
	return (
		<View style={styles.banner}>
			{!isCompact && <Icon name="school" colour={ON_TILE_COLOUR} />}
			<AppText
				{...TEXT_PROPS}
				variant={variant}
				role="heading"
				aria-label={t("banner.elapsedLabel", { count: minuteCount })}
				style={styles.title}
			>
				{t("banner.elapsed", { minuteCount })}
			</AppText>
			<Touchable aria-label={t("banner.end")} onPress={() => onEnd()} style={styles.endButton}>
				<Icon name="lock-outline" size={18} colour={ON_TILE_COLOUR} />
				<AppText {...TEXT_PROPS} variant={variant}>
					{t("banner.end")}
				</AppText>
			</Touchable>
		</View>
	);
}
