import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ZOOM_RANGE } from "@/shared/pdf/messages";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { type MenuAction, MenuSheet } from "@/ui/molecules/MenuSheet";
import { SliderRow } from "@/ui/molecules/SliderRow";
import { usePositionSlider } from "../hooks/usePositionSlider";
import type { ReaderSession } from "../hooks/useReaderSession";
import { useWorksheetExport } from "../hooks/useWorksheetExport";
import { ViewModeControl } from "./ViewModeControl";

const EXPORT_METHODS = [
	{ method: "saveAs", icon: "content-save-outline" },
	{ method: "share", icon: "share-variant-outline" },
	{ method: "print", icon: "printer-outline" },
] as const;

interface ReaderMenuProps {
	reader: ReaderSession;
	isVisible: boolean;
	onClose(): void;
	/** Listed after the export actions. An exam hides both. */
	actions: MenuAction[];
}

function ViewOptions({ reader }: { reader: ReaderSession }): ReactElement {
	const { t } = useTranslation("reader");
	const { stateStore, statusStore } = reader.viewer;
	const zoom = useStore(stateStore, (state) => state.zoom);
	const isPageView = useStore(stateStore, (state) => state.viewMode === "page");
	const hasSeveralPages = useStore(statusStore, (state) => state.pageCount > 1);
	const positionSlider = usePositionSlider(reader);
	return (
		<>
			<ViewModeControl reader={reader} />
			{isPageView && (
				<SliderRow
					label={t("view.zoom")}
					{...ZOOM_RANGE}
					value={zoom}
					valueText={`${Math.round(zoom * 100)}%`}
					onChange={(nextZoom) => stateStore.setState({ zoom: nextZoom })}
				/>
			)}
			{hasSeveralPages && <SliderRow {...positionSlider} />}
		</>
	);
}

export function ReaderMenu({ reader, isVisible, onClose, actions }: ReaderMenuProps): ReactElement {
	const { t } = useTranslation("reader");
	const { isUnrestricted } = useAllowedTools();
	const exportWorksheet = useWorksheetExport(reader);
	const exportActions = EXPORT_METHODS.map(({ method, icon }) => ({
		icon,
		label: t(`export.${method}`),
		onPress: () => exportWorksheet(method),
	}));
	// An ended exam's paper is exported only as part of its script.
	const allActions = reader.canAnswer ? [...exportActions, ...actions] : actions;
	return (
		<MenuSheet
			isVisible={isVisible}
			title={reader.worksheet.title}
			actions={isUnrestricted ? allActions : []}
			onClose={onClose}
		>
			<ViewOptions reader={reader} />
		</MenuSheet>
	);
}
