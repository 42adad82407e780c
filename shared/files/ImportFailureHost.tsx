import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import type { IconName } from "@/ui/atoms/Icon";
import { IconTile } from "@/ui/atoms/IconTile";
import { Sheet } from "@/ui/molecules/Sheet";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import {
	FileRejectedError,
	MAX_FILE_MEGABYTES,
	MAX_PAGE_COUNT,
	MAX_UNPACKED_MEGABYTES,
	type RejectionReason,
} from "./fileLimits";
import { styles } from "./ImportFailureHost.styles";

interface ImportFailure {
	error: unknown;
	fileName?: string;
	canPickAgain?: boolean;
}

interface FailureState {
	/** Kept after the answer, so that the sheet has content while it closes. */
	failure: ImportFailure | null;
	resolve: ((isActionPressed: boolean) => void) | null;
}

const FAILURE_ICONS: Record<RejectionReason | "unreadable", IconName> = {
	unsupported: "file-question-outline",
	protected: "file-lock-outline",
	protectedWord: "file-lock-outline",
	damaged: "file-alert-outline",
	tooLarge: "weight",
	tooLargeUnpacked: "weight",
	tooManyPages: "file-multiple-outline",
	unreadable: "cloud-alert-outline",
};
const LIMITS = {
	maxMegabytes: MAX_FILE_MEGABYTES,
	maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES,
	maxPageCount: MAX_PAGE_COUNT,
};

const useFailureState = create<FailureState>(() => ({ failure: null, resolve: null }));

function dismissFailure(isActionPressed: boolean): void {
	useFailureState.getState().resolve?.(isActionPressed);
	useFailureState.setState({ resolve: null });
}

/** Explains why a file did not open. Resolves to true when the user presses the sheet's button. */
export function showImportFailure(failure: ImportFailure): Promise<boolean> {
	if (!(failure.error instanceof FileRejectedError)) console.warn("File import failed", failure.error);
	dismissFailure(false);
	return new Promise((resolve) => useFailureState.setState({ failure, resolve }));
}

export function ImportFailureHost(): ReactElement | null {
	const { t } = useTranslation("files");
	const { failure, resolve } = useFailureState();
	if (!failure) return null;
	const reason = failure.error instanceof FileRejectedError ? failure.error.reason : "unreadable";
	return (
		<Sheet
			isVisible={resolve !== null}
			caption={failure.fileName}
			title={t(`failures.${reason}.title`)}
			onClose={() => dismissFailure(false)}
		>
			<View style={styles.advice}>
				<IconTile icon={FAILURE_ICONS[reason]} colour={TILE_COLOURS.orange} size={56} />
				<AppText tone="textSecondary" style={styles.adviceText}>
					{t(`failures.${reason}.advice`, LIMITS)}
				</AppText>
			</View>
			<Button
				label={t(failure.canPickAgain ? "chooseAnother" : "dismiss")}
				onPress={() => dismissFailure(true)}
			/>
		</Sheet>
	);
}
