/** Holds every file of one learner, so deleting the learner deletes one directory. */
export function getProfileDirectory(profileId: string): string {
	return `profiles/${profileId}`;
}

/** Holds the audio, pictures or original file of one document, workspace or worksheet. Items share no files. */
export function getItemDirectory(profileId: string, itemId: string): string {
	return `${getProfileDirectory(profileId)}/${itemId}`;
}
