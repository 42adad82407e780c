import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdultGate, useAdultPinState, useHasAdultPin } from "@/shared/adultPin/useAdultGate";
import type { ScreenProps } from "@/shared/navigation/routes";
import { Button } from "@/ui/atoms/Button";
import { requestConfirmation } from "@/ui/molecules/ConfirmationHost";
import { EmptyState } from "@/ui/molecules/EmptyState";
import { ListRow } from "@/ui/molecules/ListRow";
import { Notice } from "@/ui/molecules/Notice";
import { RowGroup } from "@/ui/molecules/RowGroup";
import { Screen } from "@/ui/molecules/Screen";
import { ScreenHeader } from "@/ui/molecules/ScreenHeader";
import { ScreenScroll } from "@/ui/molecules/ScreenScroll";
import { SwitchRow } from "@/ui/molecules/SwitchRow";

/** Reached through `AdultPinRow`, which asks for the current PIN first. */
export function AdultPinScreen({ navigation }: ScreenProps<"AdultPin">): ReactElement {
	const { t } = useTranslation("adult");
	const { pinService, requestNewPin } = useAdultGate();
	const hasPin = useHasAdultPin();
	const isSettingsLocked = useAdultPinState((state) => state.isSettingsLocked);

	async function confirmRemoval(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t("pin.removeTitle"),
			message: t("pin.removeMessage"),
			confirmLabel: t("pin.remove"),
			isDestructive: true,
		});
		if (isConfirmed) pinService.removePin();
	}

	return (
		<Screen>
			<ScreenHeader title={t("pin.title")} onBack={navigation.goBack} />
			{hasPin ? (
				<ScreenScroll>
					<RowGroup>
						<SwitchRow
							icon="cog-outline"
							label={t("pin.lockSettings")}
							description={t("pin.lockSettingsHint")}
							isOn={isSettingsLocked}
							onChange={(isOn) => pinService.store.setState({ isSettingsLocked: isOn })}
						/>
						<ListRow icon="dialpad" label={t("pin.change")} onPress={requestNewPin} />
						<ListRow
							icon="lock-open-outline"
							label={t("pin.remove")}
							accessory={null}
							isDestructive
							onPress={confirmRemoval}
						/>
					</RowGroup>
					<Notice icon="lock-outline" message={t("pin.guards")} />
				</ScreenScroll>
			) : (
				<ScreenScroll>
					<EmptyState image="lock-outline" title={t("pin.intro.title")} message={t("pin.intro.message")}>
						<Button label={t("pin.set")} onPress={requestNewPin} />
					</EmptyState>
				</ScreenScroll>
			)}
		</Screen>
	);
}
