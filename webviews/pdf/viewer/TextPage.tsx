import { Fragment, type ReactElement } from "react";
import { isTickField, type LocatedField } from "../model/locateFields";
import type { PageContent } from "../model/pageContent";
import { hasReadableText } from "../model/readableText";
import { FieldButton } from "./FieldButton";
import { useViewerState } from "./viewerStore";

function renderFields(fields: LocatedField[]): ReactElement[] {
	return Array.from(fields.entries(), ([index, field]) => <FieldButton key={index} field={field} />);
}

/** A PDF page reflowed, with each answer at full size below its question. */
export function TextPage({ page, fields }: { page: PageContent; fields: LocatedField[] }): ReactElement {
	const labels = useViewerState((state) => state.labels);
	return (
		<>
			{!hasReadableText(page.paragraphs) && <p>{labels.noText}</p>}
			{renderFields(fields.filter((field) => field.paragraphIndex === -1))}
			{Array.from(page.paragraphs.entries(), ([paragraphIndex, { text, role }]) => {
				const Tag = role === "heading" ? "h2" : "p";
				const ownFields = fields.filter((field) => field.paragraphIndex === paragraphIndex);
				return (
					<Fragment key={paragraphIndex}>
						<div className="paragraph-row">
							{renderFields(ownFields.filter(isTickField))}
							<Tag data-paragraph={paragraphIndex} className={role} dir="auto">
								{text}
							</Tag>
						</div>
						{renderFields(ownFields.filter((field) => !isTickField(field)))}
					</Fragment>
				);
			})}
		</>
	);
}
