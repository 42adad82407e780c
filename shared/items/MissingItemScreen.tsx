import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/atoms/Button";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";

/** Replaces a screen whose route names an item that the learner does not have. */
export function MissingItemScreen({ title, message }: { title: string; message: string }): ReactElement {
	const { t } = useTranslation("common");
	const navigation = useNavigation();
	return (
		<Screen>
			<ScreenScroll>
				<EmptyState image="file-question-outline" title={title} message={message}>
					<Button label={t("back")} onPress={navigation.goBack} />
				</EmptyState>
			</ScreenScroll>
		</Screen>
	);
}
