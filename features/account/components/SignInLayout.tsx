import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { AppText } from "@/ui/atoms/AppText";
import type { IconName } from "@/ui/atoms/Icon";
import { IconTile } from "@/ui/atoms/IconTile";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { TILE_COLOURS } from "@/ui/tokens/colours";
import { styles } from "./SignInLayout.styles";

interface SignInLayoutProps {
	icon: IconName;
	title: string;
	message: string;
	children: ReactNode;
}

const MIN_HEIGHT_FOR_ICON = 620;
const MIN_HEIGHT_FOR_LARGE_TITLE = 460;

/** A centred form. As the keyboard takes height, the icon goes and the title moves into the header. */
export function SignInLayout({ icon, title, message, children }: SignInLayoutProps): ReactElement {
	const navigation = useNavigation();
	const availableHeight = useWindowDimensions().height - useKeyboardHeight();
	const hasLargeTitle = availableHeight >= MIN_HEIGHT_FOR_LARGE_TITLE;
	return (
		<Screen>
			<ScreenHeader title={hasLargeTitle ? undefined : title} onBack={navigation.goBack} />
			<ScreenScroll contentContainerStyle={styles.form}>
				<View style={[styles.introduction, hasLargeTitle && styles.spaced]}>
					{availableHeight >= MIN_HEIGHT_FOR_ICON && (
						<View style={styles.spaced}>
							<IconTile icon={icon} colour={TILE_COLOURS.lime} size={64} />
						</View>
					)}
					{hasLargeTitle && (
						<AppText role="heading" variant="subtitle" isCentred>
							{title}
						</AppText>
					)}
					<AppText
						variant={hasLargeTitle ? "body" : "caption"}
						tone="textSecondary"
						isCentred
						style={styles.message}
					>
						{message}
					</AppText>
				</View>
				{children}
			</ScreenScroll>
		</Screen>
	);
}
