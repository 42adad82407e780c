import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { AppText } from "@/ui/atoms/AppText";
import { IconButton } from "@/ui/atoms/IconButton";
import type { ReaderSession } from "../hooks/useReaderSession";
import { AddBoxButton } from "./AddBoxButton";
import { BoxControls } from "./BoxControls";
import { styles } from "./controls.styles";
import { PlayButton } from "./PlayButton";
import { ReaderView } from "./ReaderView";
import { SpeedButton } from "./SpeedButton";

export interface WorksheetPaneActions {
	isFullScreen: boolean;
	onToggleFullScreen(): void;
	onOpenMenu(): void;
}

interface WorksheetPaneProps extends WorksheetPaneActions {
	reader: ReaderSession;
	/** False when the keyboard leaves room only for the question. */
	hasControls: boolean;
	/** The divider's handle, in the middle of the controls of a stacked layout. */
	divider: ReactNode;
}

/** The reader beside a document, with one row of controls. */
export function WorksheetPane({
	reader,
	hasControls,
	divider,
	isFullScreen,
	onToggleFullScreen,
	onOpenMenu,
}: WorksheetPaneProps): ReactElement {
	const { t } = useTranslation("reader");
	const canSpeak = useAllowedTools().speech;
	const { position, pageCount } = useStore(reader.viewer.statusStore);
	const pageValues = { number: position.pageIndex + 1, total: pageCount };
	return (
		<>
			<SaveFailureNotice autosave={reader.autosave} />
			<ReaderView reader={reader} />
			{hasControls && (
				<BoxControls reader={reader}>
					<View style={styles.row}>
						{canSpeak && <PlayButton reader={reader} />}
						{canSpeak && <SpeedButton />}
						<View style={styles.fill}>{divider}</View>
						{pageCount > 1 && (
							<AppText aria-label={t("position.pageOf", pageValues)} variant="toolbar" tone="textSecondary">
								{t("position.short", pageValues)}
							</AppText>
						)}
						<View style={styles.buttonGroup}>
							<AddBoxButton reader={reader} />
							<IconButton icon="dots-vertical" label={t("worksheet.menu")} onPress={onOpenMenu} />
							<IconButton
								icon={isFullScreen ? "arrow-collapse" : "arrow-expand"}
								iconSize={22}
								label={t(isFullScreen ? "worksheet.exitFullScreen" : "worksheet.fullScreen")}
								onPress={onToggleFullScreen}
							/>
						</View>
					</View>
				</BoxControls>
			)}
		</>
	);
}
