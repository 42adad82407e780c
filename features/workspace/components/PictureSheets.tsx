import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PermissionDenied } from "@/shared/permissions/PermissionDenied";
import { MenuSheet } from "@/ui/molecules/MenuSheet";
import { Sheet } from "@/ui/molecules/Sheet";
import { usePictureImport } from "../hooks/usePictureImport";
import type { OpenWorkspace } from "../hooks/useWorkspace";
import { PictureSearchForm } from "./PictureSearchForm";

interface PictureSheetsProps {
	workspace: OpenWorkspace;
	isVisible: boolean;
	onClose(): void;
}

/** Asks where a picture comes from, and adds it as a cell. */
export function PictureSheets({ workspace, isVisible, onClose }: PictureSheetsProps): ReactElement {
	const { t } = useTranslation("workspace");
	const { isCameraDenied, dismissDenial, addPicture, importPhoto } = usePictureImport(workspace);
	const [isSearching, setIsSearching] = useState(false);
	return (
		<>
			<MenuSheet
				isVisible={isVisible}
				title={t("pictures.title")}
				onClose={onClose}
				actions={[
					{ icon: "camera-outline", label: t("pictures.camera"), onPress: () => importPhoto("camera") },
					{
						icon: "image-multiple-outline",
						label: t("pictures.library"),
						onPress: () => importPhoto("library"),
					},
					{ icon: "image-search-outline", label: t("pictures.search"), onPress: () => setIsSearching(true) },
				]}
			/>
			<Sheet isVisible={isSearching} title={t("pictures.title")} onClose={() => setIsSearching(false)}>
				<PictureSearchForm
					onChoose={async (image, title) => {
						await addPicture(image, title);
						setIsSearching(false);
					}}
				/>
			</Sheet>
			<Sheet isVisible={isCameraDenied} title={t("pictures.camera")} onClose={dismissDenial}>
				<PermissionDenied
					icon="camera-off-outline"
					title={t("pictures.denied.title")}
					message={t("pictures.denied.message")}
					onRetry={() => importPhoto("camera")}
				/>
			</Sheet>
		</>
	);
}
