import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useUserWords } from "@/shared/lexicon/useUserWords";
import type { ScreenProps } from "@/shared/navigation/routes";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { AddWordForm } from "../components/AddWordForm";
import { UserWordRow } from "../components/UserWordRow";
import { useUserWordActions } from "../hooks/useUserWordActions";
import { styles } from "./MyWordsScreen.styles";

export function MyWordsScreen({ navigation }: ScreenProps<"MyWords">): ReactElement {
	const { t } = useTranslation("spelling");
	const userWords = useUserWords();
	const { addWord, deleteWord } = useUserWordActions();
	return (
		<Screen>
			<ScreenHeader
				title={t("myWords.title")}
				subtitle={t("myWords.count", { count: userWords.length })}
				onBack={navigation.goBack}
			/>
			<AddWordForm userWords={userWords} onAdd={addWord} />
			<FlatList
				data={userWords}
				keyExtractor={(word) => word}
				renderItem={({ item: word }) => <UserWordRow word={word} onDelete={() => void deleteWord(word)} />}
				ListEmptyComponent={
					<EmptyState
						image="book-alphabet"
						title={t("myWords.emptyTitle")}
						message={t("myWords.emptyMessage")}
					/>
				}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.list}
			/>
		</Screen>
	);
}
