import { useMemo, useState } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { loadFontFaceCss } from "../../fonts/fontFaceCss";
import { WRITER_FONTS } from "../../fonts/fonts";
import {
	createPageLayout,
	getDefaultPaperSize,
	type Orientation,
	type PaperSize,
} from "../../printing/paper";
import { useSettings } from "../../settings/useSettings";
import type { BarContent, TabContent } from "../barContent";
import { createBarHtml, PRINT_FONT_FAMILY } from "./createBarHtml";
import { paginateBar, selectFontSize } from "./paginateBar";

interface PrintOptions {
	scope: "allTabs" | "selectedTab";
	paperSize: PaperSize;
	orientation: Orientation;
	isLargePrint: boolean;
}

interface BarPrinting {
	options: PrintOptions;
	updateOptions(changes: Partial<PrintOptions>): void;
	pageCount: number;
	status: "idle" | "printing" | "failed";
	/** Resolves to false on failure. Cancelling the system dialog is not a failure. */
	printBar(): Promise<boolean>;
}

const PAGE_MARGIN_PT = 30;

export function useBarPrinting(bar: BarContent, selectedTab: TabContent): BarPrinting {
	const { printer, assetReader, regionCode } = usePlatform();
	const fontId = useSettings((settings) => settings.font);
	const [status, setStatus] = useState<BarPrinting["status"]>("idle");
	const [options, setOptions] = useState<PrintOptions>({
		scope: "allTabs",
		paperSize: getDefaultPaperSize(regionCode),
		orientation: "portrait",
		isLargePrint: false,
	});
	const { printedBar, style, pageCount } = useMemo(() => {
		const content = options.scope === "allTabs" ? bar : { ...bar, tabs: [selectedTab] };
		const page = createPageLayout(options.paperSize, options.orientation, PAGE_MARGIN_PT);
		const { characterWidthEm } = WRITER_FONTS[fontId];
		const fontSize = selectFontSize(content, { page, characterWidthEm }, options.isLargePrint);
		const printStyle = { page, characterWidthEm, fontSize };
		return { printedBar: content, style: printStyle, pageCount: paginateBar(content, printStyle).length };
	}, [bar, selectedTab, options, fontId]);

	async function printBar(): Promise<boolean> {
		setStatus("printing");
		try {
			const fontFaceCss = await loadFontFaceCss(assetReader, fontId, PRINT_FONT_FAMILY);
			await printer.printHtml({ html: createBarHtml(printedBar, style, fontFaceCss), page: style.page });
			setStatus("idle");
			return true;
		} catch (error) {
			console.warn("Failed to print a vocabulary bar", error);
			setStatus("failed");
			return false;
		}
	}

	return {
		options,
		updateOptions: (changes) => setOptions({ ...options, ...changes }),
		pageCount,
		status,
		printBar,
	};
}
