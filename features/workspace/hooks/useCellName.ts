import { useTranslation } from "react-i18next";
import type { MapCell } from "../model/mindMap";

/** Returns a function that names a cell in menus and for screen readers. */
export function useCellName(): (cell: MapCell) => string {
	const { t } = useTranslation("workspace");
	return ({ kind, text }) => {
		if (!text) return t(`cell.kinds.${kind}`);
		return kind === "text" ? text : t("cell.captioned", { kind: t(`cell.kinds.${kind}`), text });
	};
}
