import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";

interface FileNameRowProps {
	title: string;
	onRename(title: string): void;
}

/** Shows and changes the name that the recipient will see. A letter's default title is its greeting. */
export function FileNameRow({ title, onRename }: FileNameRowProps): ReactElement {
	const { t } = useTranslation(["files", "common"]);
	const [isRenaming, setIsRenaming] = useState(false);
	return (
		<>
			<RowGroup isPlain>
				<ListRow
					icon="pencil-outline"
					label={t("fileName")}
					value={title}
					onPress={() => setIsRenaming(true)}
				/>
			</RowGroup>
			<TextPromptSheet
				isVisible={isRenaming}
				title={t("common:rename")}
				label={t("fileName")}
				initialValue={title}
				maxLength={MAX_TITLE_LENGTHS.document}
				onSubmit={(nextTitle) => applyStorageChange(() => onRename(nextTitle))}
				onClose={() => setIsRenaming(false)}
			/>
		</>
	);
}
