import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/shared/navigation/routes";
import { useProfiles } from "@/shared/profiles/ProfileProvider";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenFooter } from "@/ui/molecules/ScreenFooter";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { AccountOverview } from "../components/AccountOverview";
import { ContentsCard } from "../components/ContentsCard";
import { useAccount, useBackupEngine } from "../hooks/useBackup";

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactElement {
	const { t } = useTranslation("account");
	const { activeProfile } = useProfiles();
	const engine = useBackupEngine();
	const account = useAccount();
	useEffect(() => void engine.runPass(), [engine]);
	return (
		<Screen>
			<ScreenHeader
				title={t("title")}
				subtitle={activeProfile.name ?? undefined}
				onBack={navigation.goBack}
			/>
			{account ? (
				<AccountOverview account={account} />
			) : (
				<>
					<ScreenScroll>
						<EmptyState
							image="cloud-check-outline"
							title={t("introduction.title")}
							message={t("introduction.message")}
						/>
						<ContentsCard />
					</ScreenScroll>
					<ScreenFooter>
						<Button label={t("signIn")} onPress={() => navigation.navigate("SignInEmail", {})} />
					</ScreenFooter>
				</>
			)}
		</Screen>
	);
}
