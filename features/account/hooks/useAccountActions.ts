import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { applyStorageChange } from "@/shared/data/applyStorageChange";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { showToast } from "@/ui/molecules/ToastHost";
import { describeAccountError } from "../services/describeAccountError";
import { useBackupEngine } from "./useBackup";

interface AccountActions {
	isDeleting: boolean;
	confirmSignOut(pendingCount: number): Promise<void>;
	confirmDeletion(): Promise<void>;
}

export function useAccountActions(email: string): AccountActions {
	const { t } = useTranslation("account");
	const engine = useBackupEngine();
	const deletion = useMutation({
		mutationFn: () => engine.deleteAccount(),
		onSuccess: () => showToast({ message: t("deleteAccount.done"), tone: "success" }),
		onError: (error) =>
			showToast({
				message: t("deleteAccount.failed", { reason: describeAccountError(error) }),
				tone: "error",
			}),
	});
	return {
		isDeleting: deletion.isPending,
		confirmSignOut: async (pendingCount) => {
			const isConfirmed = await requestConfirmation({
				title: t("signOut.title"),
				message:
					pendingCount > 0 ? t("signOut.pendingMessage", { count: pendingCount }) : t("signOut.message"),
				confirmLabel: t("signOut.action"),
			});
			if (isConfirmed) await applyStorageChange(() => engine.signOut());
		},
		confirmDeletion: async () => {
			if (deletion.isPending) return;
			const isConfirmed = await requestConfirmation({
				title: t("deleteAccount.title"),
				message: t("deleteAccount.message", { email }),
				confirmLabel: t("deleteAccount.confirm"),
				isDestructive: true,
			});
			if (isConfirmed) deletion.mutate();
		},
	};
}
