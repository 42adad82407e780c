import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { ALIGNMENTS, HEADING_LEVELS, TOGGLE_FORMATS, type ToggleFormat } from "@/shared/editor/messages";
import type { IconName } from "@/ui/atoms/Icon";
import { IconButton } from "@/ui/atoms/IconButton";
import type { EditorController } from "../services/EditorController";
import { styles } from "./FormattingBar.styles";

const FORMAT_ICONS: Record<ToggleFormat, IconName> = {
	bold: "format-bold",
	italic: "format-italic",
	underline: "format-underline",
	highlight: "marker",
	bulletList: "format-list-bulleted",
	orderedList: "format-list-numbered",
};

function getNextValue<Value>(values: readonly [Value, ...Value[]], value: Value): Value {
	return values[values.indexOf(value) + 1] ?? values[0];
}

/** The heading and alignment buttons step through their values. The others toggle. */
export function FormattingBar({ editor }: { editor: EditorController }): ReactElement {
	const { t } = useTranslation("editor");
	const { bridge, store } = editor;
	const activeFormats = useStore(store, (state) => state.activeFormats);
	const level = useStore(store, (state) => state.headingLevel);
	const alignment = useStore(store, (state) => state.alignment);
	return (
		<ScrollView
			role="toolbar"
			aria-label={t("format.label")}
			horizontal
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			style={styles.bar}
			contentContainerStyle={styles.buttons}
		>
			<IconButton
				icon={level === 0 ? "format-header-1" : `format-header-${level}`}
				label={level === 0 ? t("format.heading") : t("format.headingLevel", { level })}
				variant={level === 0 ? "plain" : "accent"}
				onPress={() => bridge.send({ type: "setHeadingLevel", level: getNextValue(HEADING_LEVELS, level) })}
				style={styles.button}
			/>
			{TOGGLE_FORMATS.map((format) => (
				<IconButton
					key={format}
					role="switch"
					aria-checked={activeFormats.includes(format)}
					icon={FORMAT_ICONS[format]}
					label={t(`format.${format}`)}
					variant={activeFormats.includes(format) ? "accent" : "plain"}
					onPress={() => bridge.send({ type: "toggleFormat", format })}
					style={styles.button}
				/>
			))}
			<IconButton
				icon={`format-align-${alignment}`}
				label={t(`format.alignment.${alignment}`)}
				variant={alignment === "left" ? "plain" : "accent"}
				onPress={() => bridge.send({ type: "setAlignment", alignment: getNextValue(ALIGNMENTS, alignment) })}
				style={styles.button}
			/>
		</ScrollView>
	);
}
