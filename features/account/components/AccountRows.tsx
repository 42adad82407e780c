import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { ListRow } from "@/ui/molecules/ListRow";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { useColours } from "@/ui/theme/theme";
import { useAccountActions } from "../hooks/useAccountActions";
import { useStyles } from "./backupCards.styles";

export function AccountRows({ email, pendingCount }: { email: string; pendingCount: number }): ReactElement {
	const { t } = useTranslation("account");
	const styles = useStyles();
	const colours = useColours();
	const { isDeleting, confirmSignOut, confirmDeletion } = useAccountActions(email);
	return (
		<RowGroup>
			<View accessible style={[styles.row, styles.listRow]}>
				<Icon name="account-circle-outline" tone="textSecondary" />
				<View style={styles.text}>
					<AppText variant="caption" tone="textSecondary">
						{t("signedInAs")}
					</AppText>
					<AppText>{email}</AppText>
				</View>
			</View>
			<ListRow
				icon="logout"
				label={t("signOut.action")}
				accessory={null}
				onPress={() => confirmSignOut(pendingCount)}
			/>
			<ListRow
				icon="trash-can-outline"
				label={t("deleteAccount.action")}
				isDestructive
				accessory={isDeleting ? <ActivityIndicator aria-hidden color={colours.danger} /> : null}
				onPress={confirmDeletion}
			/>
		</RowGroup>
	);
}
