import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdultRow } from "@/shared/adultPin/AdultRow";

/** The menu entry for Analytics. */
export function AnalyticsRow(props: { onPress(): void; onGranted(): void }): ReactElement {
	const { t } = useTranslation("analytics");
	return <AdultRow {...props} reason="analytics" icon="chart-line" label={t("title")} />;
}
