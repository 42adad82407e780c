import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../atoms/Icon";
import { LiveText } from "../atoms/LiveText";
import { useStyles } from "./Notice.styles";

interface NoticeProps {
	message: string;
	/** An error is outlined and announced. Otherwise the notice is a quiet explanation. */
	isError?: boolean;
	icon?: IconName;
	/** An action at the trailing edge. */
	children?: ReactNode;
}

export function Notice({ message, isError, icon, children }: NoticeProps): ReactElement {
	const styles = useStyles();
	const defaultIcon = isError ? "alert-circle-outline" : "information-outline";
	return (
		<View role={isError ? "alert" : undefined} style={[styles.notice, isError && styles.error]}>
			<Icon name={icon ?? defaultIcon} size={20} tone={isError ? "danger" : "textSecondary"} />
			<LiveText
				isAnnounced={isError}
				variant="caption"
				tone={isError ? "text" : "textSecondary"}
				style={styles.message}
			>
				{message}
			</LiveText>
			{children}
		</View>
	);
}
