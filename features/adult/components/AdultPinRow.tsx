import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdultGate, useHasAdultPin } from "@/shared/adultPin/useAdultGate";
import { ListRow } from "@/ui/molecules/ListRow";

export function AdultPinRow(): ReactElement {
	const { t } = useTranslation("adult");
	const navigation = useNavigation();
	const { requestAdultAccess } = useAdultGate();
	const hasPin = useHasAdultPin();

	async function openPinSettings(): Promise<void> {
		if (await requestAdultAccess("pin")) navigation.navigate("AdultPin");
	}

	return (
		<ListRow
			icon="lock-outline"
			label={t("pin.title")}
			value={t(hasPin ? "pin.on" : "pin.off")}
			onPress={openPinSettings}
		/>
	);
}
