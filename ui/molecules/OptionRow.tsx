import type { ReactElement } from "react";
import { SelectionMark, type SelectionMarkProps } from "../atoms/SelectionMark";
import { ListRow, type ListRowProps } from "./ListRow";

type OptionRowProps = SelectionMarkProps & Pick<ListRowProps, "label" | "icon" | "description" | "onPress">;

/** A row that is a radio button or a checkbox. */
export function OptionRow({ role, isSelected, ...rowProps }: OptionRowProps): ReactElement {
	return (
		<ListRow
			{...rowProps}
			role={role}
			aria-checked={isSelected}
			accessory={<SelectionMark role={role} isSelected={isSelected} />}
		/>
	);
}
