import { useSettings } from "../settings/useSettings";
import { WRITER_FONTS, type WriterFont } from "./fonts";

export function useWriterFont(): WriterFont {
	return useSettings((settings) => WRITER_FONTS[settings.font]);
}
