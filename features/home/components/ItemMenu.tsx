import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ItemSummary } from "@/db/repositories/items";
import { MAX_TITLE_LENGTHS } from "@/shared/items/titles";
import { type MenuAction, MenuSheet } from "@/ui/molecules/MenuSheet";
import { TextPromptSheet } from "@/ui/molecules/TextPromptSheet";
import { useItemActions } from "../hooks/useItemActions";

interface ItemMenuProps {
	item: ItemSummary;
	isVisible: boolean;
	onClose(): void;
	extraActions: MenuAction[];
}

export function ItemMenu({ item, isVisible, onClose, extraActions }: ItemMenuProps): ReactElement {
	const { t } = useTranslation(["home", "common"]);
	const { changeTitle, createDuplicate, confirmDeletion } = useItemActions(item);
	const [isRenaming, setIsRenaming] = useState(false);
	return (
		<>
			<MenuSheet
				isVisible={isVisible}
				onClose={onClose}
				caption={t(`common:items.types.${item.type}`)}
				title={item.title}
				actions={[
					...extraActions,
					{ icon: "pencil-outline", label: t("common:rename"), onPress: () => setIsRenaming(true) },
					{ icon: "content-copy", label: t("duplicate"), onPress: createDuplicate },
					{
						icon: "trash-can-outline",
						label: t("common:delete"),
						isDestructive: true,
						onPress: confirmDeletion,
					},
				]}
			/>
			<TextPromptSheet
				isVisible={isRenaming}
				onClose={() => setIsRenaming(false)}
				title={t("common:rename")}
				label={t("name")}
				initialValue={item.title}
				maxLength={MAX_TITLE_LENGTHS[item.type]}
				onSubmit={changeTitle}
			/>
		</>
	);
}
