import { Share } from "react-native";
import type { LinkSharer } from "../LinkSharer";

export const linkSharer: LinkSharer = {
	shareLink: async ({ title, url }) => {
		// Android ignores the `url` field, so the address is the message.
		await Share.share({ title, message: url }, { subject: title });
	},
};
