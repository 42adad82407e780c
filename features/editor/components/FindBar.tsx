import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useBackButton } from "@/platform/useBackButton";
import { Button } from "@/ui/atoms/Button";
import { IconButton } from "@/ui/atoms/IconButton";
import { LiveText } from "@/ui/atoms/LiveText";
import { TextField } from "@/ui/atoms/TextField";
import { useSearch } from "../hooks/useSearch";
import type { EditorController } from "../services/EditorController";
import { styles } from "./FindBar.styles";

interface FindBarProps {
	editor: EditorController;
	canReplace: boolean;
	onClose(): void;
}

const MIN_REPLACEMENT_WIDTH = 120;
const FIELD_PROPS = { isLabelHidden: true, autoCapitalize: "none", autoCorrect: false } as const;

export function FindBar({ editor: { bridge }, canReplace, onClose }: FindBarProps): ReactElement {
	const { t } = useTranslation("editor");
	const { fontScale } = useWindowDimensions();
	const [query, setQuery] = useState("");
	const [replacement, setReplacement] = useState("");
	const { matchCount, matchIndex } = useSearch(bridge, query);
	const hasNoMatches = matchCount === 0;
	const findNext = (): void => bridge.send({ type: "findNext" });
	useBackButton(useIsFocused(), onClose);

	const resultText =
		matchIndex < 0
			? t("find.matchCount", { count: matchCount })
			: t("find.position", { matchNumber: matchIndex + 1, matchCount });
	return (
		<View style={styles.bar}>
			<View style={styles.row}>
				<TextField
					{...FIELD_PROPS}
					label={t("find.query")}
					placeholder={t("find.query")}
					value={query}
					onChangeText={setQuery}
					onSubmitEditing={findNext}
					submitBehavior="submit"
					returnKeyType="search"
					autoFocus
					accessory={
						<LiveText variant="toolbar" tone="textSecondary" style={styles.result}>
							{query === "" ? "" : resultText}
						</LiveText>
					}
					containerStyle={styles.field}
					style={styles.input}
				/>
				<IconButton
					icon="chevron-up"
					label={t("find.previous")}
					isDisabled={hasNoMatches}
					onPress={() => bridge.send({ type: "findPrevious" })}
				/>
				<IconButton icon="chevron-down" label={t("find.next")} isDisabled={hasNoMatches} onPress={findNext} />
				<IconButton icon="close" label={t("find.close")} onPress={onClose} />
			</View>
			{canReplace && (
				<View style={[styles.row, styles.wrapping]}>
					<TextField
						{...FIELD_PROPS}
						label={t("find.replacement")}
						placeholder={t("find.replacement")}
						value={replacement}
						onChangeText={setReplacement}
						containerStyle={[styles.field, { minWidth: MIN_REPLACEMENT_WIDTH * Math.min(2, fontScale) }]}
						style={styles.input}
					/>
					<Button
						variant="secondary"
						label={t("find.replace")}
						isDisabled={hasNoMatches}
						onPress={() => bridge.send({ type: "replaceMatch", replacement })}
						style={styles.button}
					/>
					<Button
						variant="secondary"
						label={t("find.replaceAll")}
						isDisabled={hasNoMatches}
						onPress={() => bridge.send({ type: "replaceAllMatches", replacement })}
						style={styles.button}
					/>
				</View>
			)}
		</View>
	);
}
