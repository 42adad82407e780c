import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/ui/atoms/IconButton";
import type { ReaderSession } from "../hooks/useReaderSession";

export function PlayButton({ reader, isLarge }: { reader: ReaderSession; isLarge?: boolean }): ReactElement {
	const { t } = useTranslation("reader");
	const { playback, viewer } = reader;
	const action = useStore(playback.reading.store, ({ status }) => (status === "playing" ? "pause" : "play"));
	const isReady = useStore(viewer.statusStore, ({ status }) => status === "ready");
	return (
		<IconButton
			icon={action}
			label={t(`playback.${action}`)}
			variant="accent"
			{...(isLarge && { size: 64, iconSize: 32 })}
			isDisabled={!isReady}
			onPress={playback.togglePlayback}
		/>
	);
}
