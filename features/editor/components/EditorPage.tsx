import { type ReactElement, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { usePlatform } from "@/platform/PlatformContext";
import { useSettings } from "@/shared/settings/useSettings";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { useIsWideLayout } from "@/ui/layout/useIsWideLayout";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import type { EditorController } from "../services/EditorController";
import { useStyles } from "./EditorPage.styles";

/** The writer's page. It fills its parent, so a sibling overlay shares the WebView's coordinates. */
export function EditorPage({ editor }: { editor: EditorController }): ReactElement {
	const { t } = useTranslation("editor");
	const styles = useStyles();
	const { EditorHost } = usePlatform();
	const { isUnrestricted } = useAllowedTools();
	const isWide = useIsWideLayout();
	const backgroundColor = useSettings((settings) => settings.bgColour);
	const hasFailed = useStore(editor.store, (state) => state.status === "failed");
	return (
		<View style={[styles.page, styles.topCorners, isWide && styles.bottomCorners, { backgroundColor }]}>
			<Suspense>
				<EditorHost
					ref={editor.hostRef}
					autoFocus={editor.autoFocus}
					isMenuRestricted={!isUnrestricted}
					onMessage={editor.receiveMessage}
				/>
			</Suspense>
			{hasFailed && (
				<View style={styles.failure}>
					<EmptyState
						image="file-alert-outline"
						tileColour={TILE_COLOURS.pink}
						title={t("loadFailed.title")}
						message={t("loadFailed.message")}
					/>
				</View>
			)}
			<View
				pointerEvents="none"
				style={[styles.outline, styles.topCorners, isWide && styles.bottomCorners]}
			/>
		</View>
	);
}
