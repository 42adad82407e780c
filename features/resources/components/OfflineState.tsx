import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { TILE_COLOURS } from "@/ui/tokens/colours";

export function OfflineState({
	onRetry,
	isRetrying,
}: {
	onRetry(): void;
	isRetrying?: boolean;
}): ReactElement {
	const { t } = useTranslation(["resources", "common"]);
	return (
		<EmptyState
			image="wifi-off"
			tileColour={TILE_COLOURS.blue}
			title={t("offline.title")}
			message={t("offline.message")}
		>
			<Button icon="refresh" label={t("common:retry")} isBusy={isRetrying} onPress={onRetry} />
		</EmptyState>
	);
}
