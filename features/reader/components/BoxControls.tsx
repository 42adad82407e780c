import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import type { AnswerBox } from "@/db/schema/worksheets";
import { useBackButton } from "@/platform/useBackButton";
import { Button } from "@/ui/atoms/Button";
import { Icon } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import { LiveText } from "@/ui/atoms/LiveText";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import type { ReaderSession } from "../hooks/useReaderSession";
import { BoxAdjuster, type BoxAdjustment } from "./BoxAdjuster";
import { styles } from "./controls.styles";

function SelectedBoxControls({ reader, box }: { reader: ReaderSession; box: AnswerBox }): ReactElement {
	const { t } = useTranslation(["reader", "common"]);
	const { answers, viewer } = reader;
	const [adjustment, setAdjustment] = useState<BoxAdjustment | null>(null);

	function startAdjustment(nextAdjustment: BoxAdjustment): void {
		viewer.stateStore.setState({ viewMode: "page" });
		setAdjustment(nextAdjustment);
	}

	async function removeBox(): Promise<void> {
		const isConfirmed =
			!answers.hasAnswer(box.fieldName) ||
			(await requestConfirmation({
				title: t("box.removeTitle"),
				message: t("box.removeMessage"),
				confirmLabel: t("box.removeConfirm"),
				isDestructive: true,
			}));
		if (isConfirmed) answers.removeBox(box.fieldName);
	}

	if (adjustment)
		return (
			<BoxAdjuster
				box={box}
				adjustment={adjustment}
				onChange={(nextBox) => answers.updateBox(nextBox)}
				onDone={() => setAdjustment(null)}
			/>
		);
	return (
		<>
			<Button
				icon="pencil-outline"
				label={t("box.write")}
				onPress={() => answers.openBox(box)}
				style={styles.fill}
			/>
			<IconButton icon="arrow-all" label={t("box.move.label")} onPress={() => startAdjustment("move")} />
			<IconButton icon="resize" label={t("box.resize.label")} onPress={() => startAdjustment("resize")} />
			<IconButton icon="trash-can-outline" label={t("box.remove")} onPress={removeBox} />
			<IconButton icon="check" variant="raised" label={t("common:done")} onPress={answers.deselectBox} />
		</>
	);
}

/** Replaces `children`, the playback controls, while an answer box is being placed or is selected. */
export function BoxControls({ reader, children }: { reader: ReaderSession; children: ReactNode }): ReactNode {
	const { t } = useTranslation(["reader", "common"]);
	const { viewer, answers, playback } = reader;
	const isPlacingBox = useStore(viewer.stateStore, (state) => state.isPlacingBox);
	const viewMode = useStore(viewer.stateStore, (state) => state.viewMode);
	const box = useStore(viewer.stateStore, (state) =>
		state.answerBoxes.find(({ fieldName }) => fieldName === state.selectedBoxName),
	);
	const isActive = isPlacingBox || box !== undefined;
	useBackButton(useIsFocused() && isPlacingBox, answers.deselectBox);
	useEffect(() => {
		if (isActive) playback.reading.stop();
	}, [isActive, playback]);

	if (!isActive) return children;
	return (
		<View style={[styles.row, styles.centred]}>
			{box ? (
				<SelectedBoxControls key={box.fieldName} reader={reader} box={box} />
			) : (
				<>
					<Icon name="gesture-tap" tone="accentText" />
					<LiveText role="alert" variant="label" style={styles.hint}>
						{t(`box.hint.${viewMode}`)}
					</LiveText>
					<Button variant="link" label={t("common:cancel")} onPress={answers.deselectBox} />
				</>
			)}
		</View>
	);
}
