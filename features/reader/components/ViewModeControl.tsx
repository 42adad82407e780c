import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useStore } from "zustand";
import { SegmentedControl } from "@/ui/molecules/SegmentedControl";
import type { ReaderSession } from "../hooks/useReaderSession";

const VIEW_MODES = ["page", "text"] as const;

export function ViewModeControl({
	reader,
	style,
}: {
	reader: ReaderSession;
	style?: StyleProp<ViewStyle>;
}): ReactElement {
	const { t } = useTranslation("reader");
	const { stateStore } = reader.viewer;
	const viewMode = useStore(stateStore, (state) => state.viewMode);
	return (
		<SegmentedControl
			label={t("view.label")}
			options={VIEW_MODES.map((value) => ({ value, label: t(`view.${value}`) }))}
			value={viewMode}
			onChange={(value) => stateStore.setState({ viewMode: value })}
			style={style}
		/>
	);
}
