import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdultRow } from "@/shared/adultPin/AdultRow";
import { useHasAdultPin } from "@/shared/adultPin/useAdultGate";

export function AdultPinRow(): ReactElement {
	const { t } = useTranslation("adult");
	const navigation = useNavigation();
	const hasPin = useHasAdultPin();
	return (
		<AdultRow
			reason="pin"
			icon="lock-outline"
			label={t("pin.title")}
			value={t(hasPin ? "pin.on" : "pin.off")}
			onGranted={() => navigation.navigate("AdultPin")}
		/>
	);
}
