import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import type { PdfPageEvents } from "@/shared/pdf/messages";
import { PdfWebView } from "@/shared/pdf/PdfWebView";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { Icon } from "@/ui/atoms/Icon";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { LoadingState } from "@/ui/molecules/LoadingState";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { ReaderSession } from "../hooks/useReaderSession";
import { useStyles } from "./ReaderView.styles";

interface ReaderViewProps {
	reader: ReaderSession;
	style?: StyleProp<ViewStyle>;
}

/** The file itself, with its loading, failure and no-text states. */
export function ReaderView({ reader, style }: ReaderViewProps): ReactElement {
	const { t } = useTranslation(["reader", "common"]);
	const styles = useStyles();
	const { viewer, playback, answers } = reader;
	const { status, hasText } = useStore(viewer.statusStore);
	const isPageView = useStore(viewer.stateStore, (state) => state.viewMode === "page");
	const canSpeak = useAllowedTools().speech;
	const events: PdfPageEvents = {
		onLocationChange: (location) => viewer.statusStore.setState(location),
		onZoomChange: (zoom) => viewer.stateStore.setState({ zoom }),
		onParagraphTap: (sentence) => {
			answers.deselectBox();
			if (canSpeak) playback.readParagraph(sentence);
		},
		onFieldTap: (field) => answers.activateField(field),
		onBoxPlace: (frame) => answers.addBox(frame),
		onBoxChange: (box) => answers.updateBox(box),
	};
	return (
		<View style={[styles.frame, style]}>
			{status === "failed" ? (
				<ScrollView style={styles.cover} contentContainerStyle={styles.failure}>
					<EmptyState
						image="file-alert-outline"
						tileColour={TILE_COLOURS.pink}
						title={t("failed.title")}
						message={t("failed.message")}
					>
						<Button label={t("common:retry")} onPress={viewer.retryLoad} />
					</EmptyState>
				</ScrollView>
			) : (
				<PdfWebView
					key={reader.worksheetId}
					label={t("worksheet.label")}
					events={events}
					onConnect={viewer.connectPage}
					onError={viewer.reportFailure}
				/>
			)}
			{status === "loading" && (
				<View style={styles.cover}>
					<LoadingState label={t("opening")} />
				</View>
			)}
			{status === "ready" && isPageView && !hasText && (
				<View role="status" style={styles.noTextNotice}>
					<Icon name="volume-off" size={18} tone="textSecondary" />
					<AppText variant="caption">{t("viewer.noText")}</AppText>
				</View>
			)}
		</View>
	);
}
