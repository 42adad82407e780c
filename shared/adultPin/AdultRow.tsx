import type { ReactElement } from "react";
import { Icon } from "@/ui/atoms/Icon";
import { ListRow, type ListRowProps } from "@/ui/molecules/ListRow";
import { type AccessReason, useAdultGate, useHasAdultPin } from "./useAdultGate";

interface AdultRowProps extends Pick<ListRowProps, "icon" | "label" | "value"> {
	reason: AccessReason;
	/** Runs before the PIN is asked for, such as to close a menu. */
	onPress?(): void;
	onGranted(): void;
}

/** A row that leads to an adult screen. Once a PIN is set, it shows a lock and asks for the PIN. */
export function AdultRow({ reason, onPress, onGranted, ...rowProps }: AdultRowProps): ReactElement {
	const { requestAdultAccess } = useAdultGate();
	const hasPin = useHasAdultPin();

	async function requestAccess(): Promise<void> {
		onPress?.();
		if (await requestAdultAccess(reason)) onGranted();
	}

	return (
		<ListRow
			{...rowProps}
			onPress={requestAccess}
			accessory={
				<>
					{hasPin && <Icon name="lock-outline" size={18} tone="textSecondary" />}
					<Icon name="chevron-right" tone="textSecondary" />
				</>
			}
		/>
	);
}
