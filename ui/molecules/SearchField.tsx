import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../atoms/IconButton";
import { TextField } from "../atoms/TextField";

interface SearchFieldProps {
	/** The placeholder and the accessible name. */
	label: string;
	query: string;
	onChange(query: string): void;
	autoFocus?: boolean;
	/** A further control inside the field, such as a filter button. */
	children?: ReactNode;
}

export function SearchField({ label, query, onChange, autoFocus, children }: SearchFieldProps): ReactElement {
	const { t } = useTranslation("common");
	return (
		<TextField
			role="searchbox"
			label={label}
			isLabelHidden
			placeholder={label}
			icon="magnify"
			value={query}
			onChangeText={onChange}
			autoFocus={autoFocus}
			autoCapitalize="none"
			returnKeyType="search"
			accessory={
				<>
					{query !== "" && (
						<IconButton
							icon="close-circle"
							iconSize={20}
							label={t("clearSearch")}
							onPress={() => onChange("")}
						/>
					)}
					{children}
				</>
			}
		/>
	);
}
