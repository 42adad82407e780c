import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { usePlatform } from "@/platform/PlatformContext";
import { IconButton } from "@/ui/atoms/IconButton";
import type { ReaderSession } from "../hooks/useReaderSession";

export function AddBoxButton({ reader }: { reader: ReaderSession }): ReactElement | null {
	const { t } = useTranslation("reader");
	const { keyboard } = usePlatform();
	const isReady = useStore(reader.viewer.statusStore, ({ status }) => status === "ready");
	if (!reader.canAnswer) return null;

	function startPlacingBox(): void {
		keyboard.dismiss();
		reader.answers.startPlacingBox();
	}

	return (
		<IconButton
			icon="text-box-plus-outline"
			label={t("box.add")}
			isDisabled={!isReady}
			onPress={startPlacingBox}
		/>
	);
}
