import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { SliderProps } from "@/ui/atoms/Slider";
import { START_POSITION } from "../services/Playback";
import type { ReaderSession } from "./useReaderSession";

/** Steps through pages, or through the paragraphs of a file that has one page. `onChange` seeks. */
export function usePositionSlider({ viewer, playback }: ReaderSession): SliderProps {
	const { t } = useTranslation("reader");
	const { pageCount, paragraphCount, position } = useStore(viewer.statusStore);
	const unit = pageCount > 1 ? "page" : "paragraph";
	const total = Math.max(1, pageCount > 1 ? pageCount : paragraphCount);
	const value = position[`${unit}Index`];
	return {
		label: t(`position.${unit}`),
		value,
		valueText: t("position.value", { number: value + 1, total }),
		min: 0,
		// The native slider needs a range above zero.
		max: Math.max(1, total - 1),
		step: 1,
		onChange: (index) =>
			playback.seekPosition({ ...START_POSITION, [`${unit}Index`]: Math.min(index, total - 1) }),
	};
}
