import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AddBoxButton } from "@/features/reader/components/AddBoxButton";
import { BoxControls } from "@/features/reader/components/BoxControls";
import { PlaybackBar } from "@/features/reader/components/PlaybackBar";
import { ReaderMenu } from "@/features/reader/components/ReaderMenu";
import { ReaderView } from "@/features/reader/components/ReaderView";
import { ViewModeControl } from "@/features/reader/components/ViewModeControl";
import { type ReaderSession, useReaderSession } from "@/features/reader/hooks/useReaderSession";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { MissingItemScreen } from "@/shared/items/MissingItemScreen";
import type { ScreenProps } from "@/shared/navigation/routes";
import { IconButton } from "@/ui/atoms/IconButton";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { AnswerLayer } from "./AnswerLayer";
import { styles } from "./reader.styles";
import { useReaderActions } from "./useReaderActions";

function Reader({ reader, onBack }: { reader: ReaderSession; onBack(): void }): ReactElement {
	const { t } = useTranslation(["reader", "common"]);
	const { title, format } = reader.worksheet;
	const isWide = useIsWideLayout();
	const pageIndex = useStore(reader.viewer.statusStore, (state) => state.position.pageIndex);
	const pageCount = useStore(reader.viewer.statusStore, (state) => state.pageCount);
	const hasFailed = useStore(reader.viewer.statusStore, (state) => state.status === "failed");
	const actions = useReaderActions(reader);
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const subtitle =
		format === "pdf" && pageCount > 0
			? t(reader.canAnswer ? "position.pageOf" : "position.readOnlyPageOf", {
					number: pageIndex + 1,
					total: pageCount,
				})
			: t(`common:items.${format}`);
	return (
		<AnswerLayer reader={reader}>
			<Screen isFullBleed>
				<ScreenHeader title={title} subtitle={subtitle} onBack={onBack}>
					{isWide && <ViewModeControl reader={reader} style={styles.viewModeInHeader} />}
					<AddBoxButton reader={reader} />
					<IconButton icon="dots-vertical" label={t("menu.label")} onPress={() => setIsMenuOpen(true)} />
				</ScreenHeader>
				{!isWide && <ViewModeControl reader={reader} style={styles.viewModeRow} />}
				<SaveFailureNotice autosave={reader.autosave} />
				<ReaderView reader={reader} style={isWide && styles.wideView} />
				<BoxControls reader={reader}>
					{!hasFailed && <PlaybackBar reader={reader} isCompact={isWide} />}
				</BoxControls>
				<ReaderMenu
					reader={reader}
					actions={actions}
					isVisible={isMenuOpen}
					onClose={() => setIsMenuOpen(false)}
				/>
			</Screen>
		</AnswerLayer>
	);
}

export function ReaderScreen({ route, navigation }: ScreenProps<"Reader">): ReactElement {
	const { t } = useTranslation("reader");
	const reader = useReaderSession(route.params.worksheetId);
	if (reader) return <Reader reader={reader} onBack={navigation.goBack} />;
	return <MissingItemScreen title={t("missing.title")} message={t("missing.message")} />;
}
