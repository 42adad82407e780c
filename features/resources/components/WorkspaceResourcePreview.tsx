import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkspaceFile } from "@/api/contract/library";
import { ITEM_APPEARANCES } from "@/shared/items/itemAppearance";
import { FieldHeading } from "@/ui/molecules/FieldHeading";
import type { LoadedResource } from "../hooks/useResourcePreview";
import { PreviewLayout } from "./PreviewLayout";
import { WorkspacePreview } from "./WorkspacePreview";

export function WorkspaceResourcePreview(resource: LoadedResource & { file: WorkspaceFile }): ReactElement {
	const { t } = useTranslation(["resources", "common"]);
	const navigation = useNavigation();
	const { file } = resource;
	return (
		<PreviewLayout
			{...resource}
			openAction={{
				icon: ITEM_APPEARANCES.workspace.icon,
				label: t("preview.openWorkspace"),
				// popTo replaces this screen, or reuses a Workspace screen below it, so no map has two editors.
				onPress: (workspaceId) => navigation.dispatch(StackActions.popTo("Workspace", { workspaceId })),
			}}
		>
			<FieldHeading
				variant="heading"
				label={t("preview.lookInside")}
				value={t("common:items.cellCount", { count: file.cells.length })}
			/>
			<WorkspacePreview file={file} />
		</PreviewLayout>
	);
}
