import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchField } from "@/ui/molecules/SearchField";
import { type ChoosePicture, usePictureSearch } from "../hooks/usePictureSearch";
import { PictureResults } from "./PictureResults";
import { styles } from "./PictureSearchForm.styles";

export function PictureSearchForm({ onChoose }: { onChoose: ChoosePicture }): ReactElement {
	const { t } = useTranslation("workspace");
	const [query, setQuery] = useState("");
	const search = usePictureSearch(query, onChoose);
	return (
		<>
			<SearchField label={t("pictures.search")} query={query} onChange={setQuery} autoFocus />
			<View style={styles.results}>
				<PictureResults search={search} />
			</View>
		</>
	);
}
