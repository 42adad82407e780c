import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUserWords } from "@/shared/lexicon/useUserWords";
import { ListRow } from "@/ui/molecules/ListRow";

/** The Settings row that opens "My words". */
export function MyWordsRow(): ReactElement {
	const { t } = useTranslation("spelling");
	const navigation = useNavigation();
	const userWords = useUserWords();
	return (
		<ListRow
			icon="book-alphabet"
			label={t("myWords.title")}
			value={t("myWords.count", { count: userWords.length })}
			onPress={() => navigation.navigate("MyWords")}
		/>
	);
}
