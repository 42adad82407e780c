import { createContext, type PropsWithChildren, type ReactElement, use, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { PdfProcessor } from "./PdfProcessor";
import { styles } from "./PdfProcessorProvider.styles";
import { PdfWebView } from "./PdfWebView";

const PdfProcessorContext = createContext<PdfProcessor | null>(null);

export function PdfProcessorProvider({ children }: PropsWithChildren): ReactElement {
	const [processor] = useState(() => new PdfProcessor());
	const { tasks } = useStore(processor.store);
	return (
		<PdfProcessorContext value={processor}>
			{tasks.map(({ id, onConnect, onError }) => (
				<View key={id} aria-hidden style={styles.hiddenPage}>
					<PdfWebView label="" onConnect={onConnect} onError={onError} />
				</View>
			))}
			{children}
		</PdfProcessorContext>
	);
}

export function usePdfProcessor(): PdfProcessor {
	const processor = use(PdfProcessorContext);
	if (!processor) throw new Error("usePdfProcessor requires a PdfProcessorProvider");
	return processor;
}
