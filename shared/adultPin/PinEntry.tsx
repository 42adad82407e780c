import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { IconTile } from "@/ui/atoms/IconTile";
import { LiveText } from "@/ui/atoms/LiveText";
import { Touchable } from "@/ui/atoms/Touchable";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { useStyles } from "./PinEntry.styles";

interface PinEntryProps {
	title: string;
	hint: string;
	/** Replaces `hint` until the next digit is entered. */
	error?: string;
	isDisabled?: boolean;
	onComplete(pin: string): void;
	children?: ReactNode;
}

const DIGIT_POSITIONS = [0, 1, 2, 3];
const KEYPAD_DIGITS = [..."1234567890"];
// Below this window height, the icon is dropped and the keys are shorter.
const FULL_LAYOUT_MIN_HEIGHT = 760;

export function PinEntry({
	title,
	hint,
	error,
	isDisabled,
	onComplete,
	children,
}: PinEntryProps): ReactElement {
	const { t } = useTranslation("adult");
	const styles = useStyles();
	const { width, height } = useWindowDimensions();
	const isCompact = height < FULL_LAYOUT_MIN_HEIGHT;
	const [digits, setDigits] = useState("");
	const visibleError = digits === "" ? error : undefined;
	const keyStyle = [styles.key, isCompact && styles.compactKey];

	function appendDigit(digit: string): void {
		const nextDigits = digits + digit;
		const isComplete = nextDigits.length === DIGIT_POSITIONS.length;
		setDigits(isComplete ? "" : nextDigits);
		if (isComplete) onComplete(nextDigits);
	}

	return (
		<View style={[styles.container, isCompact && width > height && styles.sideBySide]}>
			<View style={styles.prompt}>
				{!isCompact && <IconTile icon="lock-outline" colour={TILE_COLOURS.lime} size={72} />}
				<AppText role="heading" variant="subtitle" isCentred>
					{title}
				</AppText>
				<LiveText isAnnounced={!isDisabled} tone={visibleError ? "danger" : "textSecondary"} isCentred>
					{visibleError ?? hint}
				</LiveText>
				<View
					accessible
					role="img"
					aria-label={t("pin.progress", { count: digits.length })}
					style={styles.dots}
				>
					{DIGIT_POSITIONS.map((position) => (
						<View key={position} style={[styles.dot, position < digits.length && styles.filledDot]} />
					))}
				</View>
			</View>
			<View style={styles.controls}>
				<View style={styles.keypad}>
					{KEYPAD_DIGITS.map((digit) => (
						<Touchable
							key={digit}
							disabled={isDisabled}
							onPress={() => appendDigit(digit)}
							style={[keyStyle, styles.digitKey]}
						>
							<AppText variant="subtitle">{digit}</AppText>
						</Touchable>
					))}
					<Touchable
						aria-label={t("pin.deleteDigit")}
						disabled={isDisabled}
						onPress={() => setDigits(digits.slice(0, -1))}
						style={keyStyle}
					>
						<Icon name="backspace-outline" />
					</Touchable>
				</View>
				{children}
			</View>
		</View>
	);
}
