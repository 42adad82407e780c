import { PortalProvider } from "@gorhom/portal";
import { type PropsWithChildren, type ReactElement, useEffect, useId } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { styles } from "./SheetHost.styles";

const useOpenLayerIds = create<string[]>(() => []);

/** Registers a modal layer while `isOpen`. Returns true when it is the top one, the only one that screen readers may reach. */
export function useModalLayer(isOpen: boolean): boolean {
	const layerId = useId();
	useEffect(() => {
		if (!isOpen) return;
		useOpenLayerIds.setState((layerIds) => [...layerIds, layerId], true);
		return () => useOpenLayerIds.setState((layerIds) => layerIds.filter((id) => id !== layerId), true);
	}, [isOpen, layerId]);
	return useOpenLayerIds((layerIds) => layerIds.at(-1) === layerId);
}

/** Draws sheets above `children`. It uses no native Modal, so a system picker can open while a sheet closes. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
	const hasOpenLayer = useOpenLayerIds((layerIds) => layerIds.length > 0);
	return (
		<PortalProvider>
			<View aria-hidden={hasOpenLayer} collapsable={false} style={styles.content}>
				{children}
			</View>
		</PortalProvider>
	);
}
