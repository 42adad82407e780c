import type { ReactElement } from "react";
import { View } from "react-native";
import type { Profile } from "@/db/schema/profiles";
import { AppText } from "@/ui/atoms/AppText";
import { Icon } from "@/ui/atoms/Icon";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import { styles } from "./LearnerAvatar.styles";

export function LearnerAvatar({ profile }: { profile: Profile }): ReactElement {
	const [initial] = profile.name ?? "";
	return (
		<View aria-hidden style={[styles.avatar, { backgroundColor: profile.colour }]}>
			{initial ? (
				<AppText variant="heading" colour={ON_TILE_COLOUR} allowFontScaling={false}>
					{initial.toUpperCase()}
				</AppText>
			) : (
				<Icon name="account" colour={ON_TILE_COLOUR} />
			)}
		</View>
	);
}
