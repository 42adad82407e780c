import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { VOCAB_BAR_LIMITS } from "@/api/contract/library";
import { SaveFailureNotice } from "@/shared/autosave/SaveFailureNotice";
import { useLeaveConfirmation } from "@/shared/navigation/useLeaveConfirmation";
import { cleanEntry } from "@/shared/vocabulary/barContent";
import { TextField } from "@/ui/atoms/TextField";
import { AddWordFooter, type AddWordFooterProps } from "./AddWordFooter";
import { BarEditorHeader } from "./BarEditorHeader";
import { styles } from "./BarForm.styles";
import { EditableTabStrip } from "./EditableTabStrip";
import { LengthCounter } from "./LengthCounter";
import { TabCard } from "./TabCard";
import { WordList } from "./WordList";

export function BarForm(props: Omit<AddWordFooterProps, "onWordAdded">): ReactElement {
	const { t } = useTranslation(["vocabulary", "common"]);
	const { editor, typedWord } = props;
	const scrollRef = useAnimatedRef<Animated.ScrollView>();
	const isScrollToEndPending = useRef(false);
	const { titleLength: maxTitleLength } = VOCAB_BAR_LIMITS;
	const titleLength = cleanEntry(editor.draft.title).length;
	const isTitleTooLong = titleLength > maxTitleLength;

	function getLeaveWarning(): string | null {
		const word = cleanEntry(typedWord);
		if (word !== "") return t("editor.unaddedWord", { word });
		return isTitleTooLong ? t("editor.longTitle") : null;
	}
	const leaveWarning = getLeaveWarning();
	useLeaveConfirmation(leaveWarning !== null, {
		title: t("editor.unfinishedTitle"),
		message: leaveWarning ?? "",
		confirmLabel: t("editor.leave"),
		cancelLabel: t("editor.stay"),
		isDestructive: true,
	});

	function revealAddedWord(): void {
		if (isScrollToEndPending.current) scrollRef.current?.scrollToEnd({ animated: false });
		isScrollToEndPending.current = false;
	}

	return (
		<>
			<BarEditorHeader editor={editor} />
			<SaveFailureNotice autosave={editor.autosave} />
			<Animated.ScrollView
				ref={scrollRef}
				keyboardShouldPersistTaps="handled"
				onContentSizeChange={revealAddedWord}
				contentContainerStyle={styles.content}
			>
				<TextField
					label={t("editor.title")}
					isLabelHidden
					placeholder={t("editor.titlePlaceholder")}
					value={editor.draft.title}
					onChangeText={(title) => editor.applyEdit({ type: "setTitle", title })}
					error={isTitleTooLong ? t("common:tooLong", { maxLength: maxTitleLength }) : undefined}
					accessory={<LengthCounter length={titleLength} maxLength={maxTitleLength} />}
					returnKeyType="done"
					style={styles.title}
				/>
				<EditableTabStrip editor={editor} />
				<TabCard editor={editor} />
				<WordList key={editor.tab.id} editor={editor} scrollRef={scrollRef} />
			</Animated.ScrollView>
			<AddWordFooter
				{...props}
				onWordAdded={() => {
					isScrollToEndPending.current = true;
				}}
			/>
		</>
	);
}
