/** The iOS keychain outlives an uninstall. A new install has new profile IDs, so it never reads an old token. */
export function getSessionTokenKey(profileId: string): string {
	return `sessionToken.${profileId}`;
}
