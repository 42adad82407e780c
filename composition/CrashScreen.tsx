import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TILE_COLOURS } from "@/ui/tokens/colours";

/** Replaces the app after a render error. Editors save as they unmount, so the writing is kept. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
	const { t } = useTranslation("common");
	return (
		<Screen>
			<StatusBar style="light" />
			<ScreenScroll>
				<EmptyState
					image="lifebuoy"
					tileColour={TILE_COLOURS.pink}
					title={t("crash.title")}
					message={t("crash.message")}
				>
					<Button label={t("crash.action")} onPress={resetErrorBoundary} />
				</EmptyState>
			</ScreenScroll>
		</Screen>
	);
}
