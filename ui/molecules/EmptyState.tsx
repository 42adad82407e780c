import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardHeight } from "@/platform/useKeyboardHeight";
import { AppText } from "../atoms/AppText";
import type { IconName } from "../atoms/Icon";
import { IconTile } from "../atoms/IconTile";
import { TILE_COLOURS } from "../tokens/colours";
import { styles } from "./EmptyState.styles";

interface EmptyStateProps {
	/** An icon name, or a custom illustration. */
	image: IconName | ReactElement;
	tileColour?: string;
	title: string;
	message?: string;
	/** The action, as a Button. */
	children?: ReactNode;
}

/** The layout of every empty, error, offline and permission state. */
export function EmptyState({
	image,
	tileColour = TILE_COLOURS.lime,
	title,
	message,
	children,
}: EmptyStateProps): ReactElement {
	// Above the keyboard, a small phone has room for the text only.
	const isKeyboardVisible = useKeyboardHeight() > 0;
	const illustration =
		typeof image === "string" ? <IconTile icon={image} colour={tileColour} size={72} /> : image;
	return (
		<View style={styles.container}>
			{!isKeyboardVisible && illustration}
			<View style={styles.text}>
				<AppText role="heading" variant="subtitle" isCentred>
					{title}
				</AppText>
				{message !== undefined && (
					<AppText tone="textSecondary" isCentred>
						{message}
					</AppText>
				)}
			</View>
			{children ? <View style={styles.actions}>{children}</View> : null}
		</View>
	);
}
