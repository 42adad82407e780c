import { createContext, type PropsWithChildren, type ReactElement, use, useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import { listProfiles } from "@/db/repositories/profiles";
import type { Profile } from "@/db/schema/profiles";
import { usePlatform } from "@/platform/PlatformContext";
import { useLiveQuery } from "../data/useLiveQuery";
import { createSettingsStore } from "../settings/settingsStore";
import { SettingsContext } from "../settings/useSettings";
import { ACTIVE_PROFILE_KEY } from "./activeProfile";

interface ProfileState {
	activeProfile: Profile;
	profiles: Profile[];
	switchProfile(profileId: string): void;
}

const ProfileContext = createContext<ProfileState | null>(null);

/** Provides the active profile and its settings. Switching profile remounts `children`, so no state crosses between learners. */
export function ProfileProvider({ children }: PropsWithChildren): ReactElement {
	const services = usePlatform();
	const profiles = useLiveQuery(["profiles"], listProfiles);
	const [selectedProfileId, setSelectedProfileId] = useState(() =>
		services.keyValueStore.getString(ACTIVE_PROFILE_KEY),
	);
	const activeProfile = profiles.find((profile) => profile.id === selectedProfileId) ?? profiles[0];
	if (!activeProfile)
		throw new Error("ProfileProvider requires at least one profile; call ensureDefaultProfile first");

	const settingsStore = useMemo(
		() => createSettingsStore(services, activeProfile.id, PixelRatio.getFontScale()),
		[services, activeProfile.id],
	);
	const profileState = useMemo<ProfileState>(
		() => ({
			activeProfile,
			profiles,
			switchProfile: (profileId) => {
				services.keyValueStore.set(ACTIVE_PROFILE_KEY, profileId);
				setSelectedProfileId(profileId);
			},
		}),
		[services, activeProfile, profiles],
	);
	return (
		<ProfileContext value={profileState}>
			<SettingsContext key={activeProfile.id} value={settingsStore}>
				{children}
			</SettingsContext>
		</ProfileContext>
	);
}

export function useProfiles(): ProfileState {
	const profileState = use(ProfileContext);
	if (!profileState) throw new Error("useProfiles requires a ProfileProvider");
	return profileState;
}

export function useProfileId(): string {
	return useProfiles().activeProfile.id;
}
