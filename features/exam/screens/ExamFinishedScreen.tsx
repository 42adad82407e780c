import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { IconTile } from "@/ui/atoms/IconTile";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { useExamScript } from "../hooks/useExamSession";
import { listSessionRows } from "../services/examRecord";
import { styles } from "./ExamFinishedScreen.styles";

interface ExamFinishedScreenProps {
	documentId: string;
	analyticsRow: ReactNode;
	onPrint(): void;
	onSaveAs(): void;
	onRead(): void;
	onDone(): void;
}

export function ExamFinishedScreen({
	documentId,
	analyticsRow,
	onPrint,
	onSaveAs,
	onRead,
	onDone,
}: ExamFinishedScreenProps): ReactElement {
	const { t } = useTranslation(["exam", "common", "files"]);
	const script = useExamScript(documentId);
	return (
		<Screen>
			<ScreenHeader title={script.document.title} subtitle={script.candidate.name || undefined}>
				<Button variant="link" label={t("common:done")} onPress={onDone} />
			</ScreenHeader>
			<ScreenScroll>
				<View style={styles.summary}>
					<IconTile icon="check-bold" colour={TILE_COLOURS.yellow} size={64} />
					<View style={styles.fill}>
						<AppText role="heading" variant="subtitle">
							{t("finished.title")}
						</AppText>
						<AppText variant="caption" tone="textSecondary">
							{t("finished.message")}
						</AppText>
					</View>
				</View>
				<RowGroup>
					<ListRow icon="text-box-outline" label={t("finished.read")} onPress={onRead} />
					{analyticsRow}
				</RowGroup>
				<RowGroup>
					{listSessionRows(script).map(({ label, value }) => (
						<View key={label} accessible style={styles.recordRow}>
							<AppText variant="caption" tone="textSecondary" style={styles.recordLabel}>
								{label}
							</AppText>
							<AppText variant="label" style={styles.recordValue}>
								{value}
							</AppText>
						</View>
					))}
				</RowGroup>
			</ScreenScroll>
			<ScreenFooter>
				<View style={styles.actions}>
					<Button
						variant="secondary"
						icon="file-export-outline"
						label={t("files:actions.saveAs")}
						onPress={onSaveAs}
						style={styles.fill}
					/>
					<Button
						icon="printer-outline"
						label={t("files:actions.print")}
						onPress={onPrint}
						style={styles.fill}
					/>
				</View>
			</ScreenFooter>
		</Screen>
	);
}
