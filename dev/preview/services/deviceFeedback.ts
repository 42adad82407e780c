import type { Haptics } from "@/platform/Haptics";
import type { SystemSettings } from "@/platform/SystemSettings";
import { recordOutput } from "../outputLog";

export const haptics: Haptics = { playFeedback: (feedback) => recordOutput("haptics", feedback) };

/** A page cannot open the browser's settings, so the request is only logged. */
export const systemSettings: SystemSettings = {
	openAppSettings: () => recordOutput("systemSettings", "opened"),
};
