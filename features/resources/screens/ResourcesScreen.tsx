import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/ui/atoms/IconButton";
import { Screen } from "@/ui/molecules/Screen";
import { TabHeader } from "@/ui/molecules/TabHeader";
import { ResourceBrowser } from "../components/ResourceBrowser";
import { useOpenLibraryWebsite } from "../hooks/useLibraryLinks";

export function ResourcesScreen(): ReactElement {
	const { t } = useTranslation("resources");
	const openWebsite = useOpenLibraryWebsite();
	return (
		<Screen>
			<TabHeader title={t("title")}>
				<IconButton variant="surface" icon="web" label={t("openWebsite")} onPress={openWebsite} />
			</TabHeader>
			<ResourceBrowser hasTypeSwitch />
		</Screen>
	);
}
