import type { ReactElement, ReactNode } from "react";
import type { IconName } from "../atoms/Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export interface MenuAction {
	icon: IconName;
	label: string;
	description?: string;
	isDestructive?: boolean;
	onPress(): void;
}

interface MenuSheetProps {
	isVisible: boolean;
	onClose(): void;
	title: string;
	caption?: string;
	actions: MenuAction[];
	/** Controls above the actions. */
	children?: ReactNode;
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps): ReactElement {
	return (
		<Sheet {...sheetProps}>
			{children}
			<RowGroup isPlain>
				{actions.map((action) => (
					<ListRow
						key={action.label}
						{...action}
						accessory={null}
						onPress={() => {
							sheetProps.onClose();
							action.onPress();
						}}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
