import { type ReactElement, type ReactNode, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import type { EditorController } from "@/features/editor/services/EditorController";

interface ToolErrorBoundaryProps {
	editor: Pick<EditorController, "flush">;
	children: ReactNode;
}

/** Rethrows a render error only after the page has sent its last edits, because the app's boundary unmounts the page. */
export function ToolErrorBoundary({ editor, children }: ToolErrorBoundaryProps): ReactElement {
	const [failure, setFailure] = useState<{ error: unknown } | null>(null);
	if (failure) throw failure.error;

	async function flushAndRethrow(error: unknown): Promise<void> {
		await editor.flush();
		setFailure({ error });
	}

	return (
		<ErrorBoundary fallback={null} onError={flushAndRethrow}>
			{children}
		</ErrorBoundary>
	);
}
