import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/ui/atoms/Button";
import { Icon } from "@/ui/atoms/Icon";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { ON_TILE_COLOUR } from "@/ui/tokens/colours";
import type { CreateActions } from "./CreateTiles";
import { useStyles } from "./EmptyLibrary.styles";

function CardsIllustration(): ReactElement {
	const styles = useStyles();
	return (
		<View aria-hidden style={styles.illustration}>
			<View style={[styles.card, styles.leftCard]}>
				<Icon name="graph-outline" size={40} colour={ON_TILE_COLOUR} />
			</View>
			<View style={[styles.card, styles.centreCard]}>
				<Icon name="fountain-pen-tip" size={48} colour={ON_TILE_COLOUR} />
			</View>
			<View style={[styles.card, styles.rightCard]}>
				<Icon name="view-grid-outline" size={40} colour={ON_TILE_COLOUR} />
			</View>
		</View>
	);
}

export function EmptyLibrary({
	onNewDocument,
	onNewWorkspace,
	onNewVocabBar,
	onOpenFile,
}: CreateActions): ReactElement {
	const { t } = useTranslation("home");
	return (
		<ScreenScroll>
			<EmptyState image={<CardsIllustration />} title={t("empty.title")} message={t("empty.message")}>
				<Button icon="plus" label={t("newDocument")} onPress={onNewDocument} />
				<Button variant="secondary" icon="graph-outline" label={t("newWorkspace")} onPress={onNewWorkspace} />
				<Button
					variant="secondary"
					icon="view-grid-plus-outline"
					label={t("newVocabBar")}
					onPress={onNewVocabBar}
				/>
				<Button variant="link" label={t("openFileLong")} onPress={onOpenFile} />
			</EmptyState>
		</ScreenScroll>
	);
}
