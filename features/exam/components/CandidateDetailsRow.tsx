import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CandidateDetails } from "@/db/schema/examSessions";
import { AppText } from "@/ui/atoms/AppText";
import { Button } from "@/ui/atoms/Button";
import { TextField } from "@/ui/atoms/TextField";
import { ListRow } from "@/ui/molecules/ListRow";
import { Sheet } from "@/ui/molecules/Sheet";
import { CANDIDATE_FIELDS, MAX_CANDIDATE_LENGTHS } from "../model/examSetup";
import { styles } from "./CandidateDetailsRow.styles";

interface CandidateDetailsProps {
	candidate: CandidateDetails;
	onChange(candidate: CandidateDetails): void;
}

/** Holds its own copy of the text, because a sheet renders one commit after its caller. */
function CandidateFields({ candidate, onChange }: CandidateDetailsProps): ReactElement {
	const { t } = useTranslation("exam");
	const [draft, setDraft] = useState(candidate);

	function updateDraft(nextDraft: CandidateDetails): void {
		setDraft(nextDraft);
		onChange(nextDraft);
	}

	// Candidate and centre numbers can contain letters, so every field has the full keyboard.
	return (
		<View style={styles.fields}>
			{CANDIDATE_FIELDS.map((field) => (
				<TextField
					key={field}
					label={t(`candidate.${field}`)}
					value={draft[field]}
					onChangeText={(text) => updateDraft({ ...draft, [field]: text })}
					maxLength={MAX_CANDIDATE_LENGTHS[field]}
					autoCapitalize="words"
					autoCorrect={false}
					returnKeyType="done"
					containerStyle={field === "name" || field === "paper" ? styles.fullWidth : styles.halfWidth}
				/>
			))}
		</View>
	);
}

export function CandidateDetailsRow({ candidate, onChange }: CandidateDetailsProps): ReactElement {
	const { t } = useTranslation(["exam", "common"]);
	const [isEditing, setIsEditing] = useState(false);
	const hasDetails = CANDIDATE_FIELDS.some((field) => candidate[field].trim() !== "");
	return (
		<>
			<ListRow
				icon="card-account-details-outline"
				label={t("candidate.title")}
				value={t(hasDetails ? "setup.added" : "setup.optional")}
				onPress={() => setIsEditing(true)}
			/>
			<Sheet isVisible={isEditing} title={t("candidate.title")} onClose={() => setIsEditing(false)}>
				<AppText tone="textSecondary">{t("candidate.hint")}</AppText>
				<CandidateFields candidate={candidate} onChange={onChange} />
				<Button label={t("common:done")} onPress={() => setIsEditing(false)} />
			</Sheet>
		</>
	);
}
