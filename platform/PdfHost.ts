import type { ComponentType, Ref } from "react";

export interface PdfHostHandle {
	postMessage(data: string): void;
}

export interface PdfHostProps {
	ref: Ref<PdfHostHandle>;
	/** The accessible name. */
	label: string;
	onMessage(data: string): void;
	/** The page could not be loaded, or its process keeps being terminated. */
	onError(error: Error): void;
}

/** Runs the bundle of `webviews/pdf` and fills its parent. It reloads the page when the system terminates it. */
export type PdfHost = ComponentType<PdfHostProps>;
