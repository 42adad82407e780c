import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBackButton } from "@/platform/useBackButton";
import { SearchField } from "@/ui/molecules/SearchField";

interface LibrarySearchFieldProps {
	query: string;
	/** Receives null when Android's Back button closes the search. */
	onChange(query: string | null): void;
}

/** Reads the screen's focus itself, so that opening an item does not render the whole list again. */
export function LibrarySearchField({ query, onChange }: LibrarySearchFieldProps): ReactElement {
	const { t } = useTranslation("home");
	useBackButton(useIsFocused(), () => onChange(null));
	return <SearchField label={t("searchLabel")} query={query} onChange={onChange} autoFocus />;
}
