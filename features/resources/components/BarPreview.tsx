import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { VocabBarFile } from "@/api/contract/library";
import { useSpeech } from "@/shared/speech/SpeechProvider";
import { PrintBarSheet } from "@/shared/vocabulary/print/PrintBarSheet";
import { TabStrip } from "@/shared/vocabulary/TabStrip";
import { useWriteWithBar } from "@/shared/vocabulary/useWriteWithBar";
import { WordGrid } from "@/shared/vocabulary/WordGrid";
import { IconButton } from "@/ui/atoms/IconButton";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import { SPACING } from "@/ui/tokens/layout";
import type { LoadedResource } from "../hooks/useResourcePreview";
import { PreviewLayout } from "./PreviewLayout";

export function BarPreview(resource: LoadedResource & { file: VocabBarFile }): ReactElement {
	const { t } = useTranslation(["resources", "vocabulary", "common"]);
	const speech = useSpeech();
	const writeWithBar = useWriteWithBar();
	const [selectedTabId, setSelectedTabId] = useState<string>();
	const [isPrintSheetVisible, setIsPrintSheetVisible] = useState(false);
	const { file } = resource;
	const tabs = file.tabs.map((fileTab, index) => ({ ...fileTab, id: String(index) }));
	const tab = tabs.find(({ id }) => id === selectedTabId) ?? tabs[0];
	if (!tab) throw new Error(`Library file ${file.id} has no tabs`);
	const counts = [
		t("common:items.tabCount", { count: tabs.length }),
		t("common:items.wordCount", { count: tabs.flatMap(({ words }) => words).length }),
	];

	function speakWord(word: string): void {
		speech.speakNow({ text: word });
	}

	return (
		<PreviewLayout
			{...resource}
			openAction={{ icon: "fountain-pen-tip", label: t("vocabulary:writeWithBar"), onPress: writeWithBar }}
			headerAccessory={
				<IconButton
					icon="printer-outline"
					label={t("vocabulary:print.action")}
					onPress={() => setIsPrintSheetVisible(true)}
				/>
			}
		>
			<FieldHeading variant="heading" label={t("preview.tryWords")} value={counts.join(" · ")} />
			<TabStrip
				tabs={tabs}
				selectedTabId={tab.id}
				onSelect={setSelectedTabId}
				inset={SPACING.lg}
				style={{ marginHorizontal: -SPACING.lg }}
			/>
			<WordGrid tab={tab} onPressWord={speakWord} onSpeakWord={speakWord} />
			<PrintBarSheet
				isVisible={isPrintSheetVisible}
				onClose={() => setIsPrintSheetVisible(false)}
				bar={file}
				selectedTab={tab}
			/>
		</PreviewLayout>
	);
}
