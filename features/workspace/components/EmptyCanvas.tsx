import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useSettings } from "@/shared/settings/useSettings";
import { LINK_OPACITY } from "@/shared/workspace/cellAppearance";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { ON_TILE_COLOUR, TILE_COLOURS } from "@/ui/tokens/colours";
import { styles } from "./EmptyCanvas.styles";

const LINKS_PATH =
	"M108 62C108 46 44 52 44 36M132 62C132 50 194 58 194 44M108 104C108 120 54 114 54 130M132 104C132 118 190 112 190 126";
const TEXT_LINES_PATH = "M94 83h52M22 19h44M170 143h40";
const PICTURE_PATH = "M176 32l11-15 8 10 5-6 10 11";
const WAVEFORM_PATH = "M34 145v4M42 141v12M50 138v18M58 143v8M66 140v14M74 145v4";

export function EmptyCanvas({ onAddIdea }: { onAddIdea(): void }): ReactElement {
	const { t } = useTranslation("workspace");
	const textColour = useSettings((settings) => settings.textColour);
	return (
		<ScrollView contentContainerStyle={styles.content}>
			<Svg aria-hidden width={240} height={164} style={styles.illustration}>
				<Path d={LINKS_PATH} fill="none" stroke={textColour} strokeOpacity={LINK_OPACITY} strokeWidth={2} />
				<Rect x={74} y={62} width={92} height={42} rx={13} fill={TILE_COLOURS.lime} />
				<Rect x={6} y={2} width={76} height={34} rx={11} fill={TILE_COLOURS.orange} />
				<Rect x={162} y={2} width={64} height={42} rx={11} fill={TILE_COLOURS.blue} />
				<Rect x={18} y={130} width={72} height={34} rx={11} fill={TILE_COLOURS.green} />
				<Rect x={154} y={126} width={72} height={34} rx={11} fill={TILE_COLOURS.purple} />
				<Path
					d={TEXT_LINES_PATH + PICTURE_PATH + WAVEFORM_PATH}
					fill="none"
					stroke={ON_TILE_COLOUR}
					strokeWidth={3.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
			<AppText role="heading" variant="subtitle" colour={textColour} isCentred>
				{t("empty.title")}
			</AppText>
			<AppText colour={textColour} isCentred>
				{t("empty.message")}
			</AppText>
			<Button icon="plus" label={t("empty.action")} onPress={onAddIdea} style={styles.action} />
		</ScrollView>
	);
}
