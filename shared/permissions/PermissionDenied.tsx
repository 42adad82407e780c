import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "@/platform/PlatformContext";
import { Button } from "@/ui/atoms/Button";
import type { IconName } from "@/ui/atoms/Icon";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { useAllowedTools } from "../tools/AllowedToolsContext";

interface PermissionDeniedProps {
	icon: IconName;
	title: string;
	/** Says why the app needs the permission. */
	message: string;
	onRetry(): void;
}

/** Explains a denied permission and links to the system settings, except during an exam. */
export function PermissionDenied({ icon, title, message, onRetry }: PermissionDeniedProps): ReactElement {
	const { t } = useTranslation("common");
	const { systemSettings } = usePlatform();
	const { isUnrestricted } = useAllowedTools();
	return (
		<EmptyState image={icon} tileColour={TILE_COLOURS.pink} title={title} message={message}>
			{isUnrestricted && (
				<Button
					icon="open-in-new"
					label={t("openSettings")}
					onPress={() => systemSettings.openAppSettings()}
				/>
			)}
			<Button variant="secondary" label={t("retry")} onPress={onRetry} />
		</EmptyState>
	);
}
