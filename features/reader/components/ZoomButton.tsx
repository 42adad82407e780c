import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "@/ui/atoms/IconButton";
import type { ReaderSession } from "../hooks/useReaderSession";

const ENLARGED_ZOOM = 2;

/** Switches the Page view between the page's full width and an enlargement. */
export function ZoomButton({ reader }: { reader: ReaderSession }): ReactElement | null {
	const { t } = useTranslation("reader");
	const { stateStore } = reader.viewer;
	const isZoomed = useStore(stateStore, ({ zoom }) => zoom > 1);
	const isPageView = useStore(stateStore, ({ viewMode }) => viewMode === "page");
	if (!isPageView) return null;
	return (
		<IconButton
			icon={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
			label={t(isZoomed ? "view.zoomOut" : "view.zoomIn")}
			variant="surface"
			onPress={() => stateStore.setState({ zoom: isZoomed ? 1 : ENLARGED_ZOOM })}
		/>
	);
}
