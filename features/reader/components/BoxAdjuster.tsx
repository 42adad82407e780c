import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AnswerBox } from "@/db/schema/worksheets";
import { moveBox, resizeBox } from "@/shared/pdf/answers";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import { styles } from "./controls.styles";

const ADJUSTMENTS = { move: moveBox, resize: resizeBox };
/** In fractions of the page. */
const STEPS = [
	{ direction: "left", deltaX: -0.03, deltaY: 0 },
	{ direction: "up", deltaX: 0, deltaY: -0.015 },
	{ direction: "down", deltaX: 0, deltaY: 0.015 },
	{ direction: "right", deltaX: 0.03, deltaY: 0 },
] as const;

export type BoxAdjustment = keyof typeof ADJUSTMENTS;

interface BoxAdjusterProps {
	box: AnswerBox;
	adjustment: BoxAdjustment;
	onChange(box: AnswerBox): void;
	onDone(): void;
}

/** Arrow buttons that move or resize a box without dragging. */
export function BoxAdjuster({ box, adjustment, onChange, onDone }: BoxAdjusterProps): ReactElement {
	const { t } = useTranslation(["reader", "common"]);
	return (
		<>
			<AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.hint}>
				{t(`box.${adjustment}.label`)}
			</AppText>
			{STEPS.map(({ direction, deltaX, deltaY }) => (
				<IconButton
					key={direction}
					icon={`arrow-${direction}`}
					variant="raised"
					label={t(`box.${adjustment}.${direction}`)}
					onPress={() => onChange(ADJUSTMENTS[adjustment](box, deltaX, deltaY))}
				/>
			))}
			<IconButton icon="check" variant="accent" label={t("common:done")} onPress={onDone} />
		</>
	);
}
