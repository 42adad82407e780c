import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const APPLICATION_ID = "app.penlight.writer";
const BRAND_COLOUR = "#D4F25A";
// The audio, image picker and speech recognition plugins write the same Info.plist key.
const MICROPHONE_PERMISSION =
	"Penlight uses the microphone to record your voice notes and to type what you say.";
const DOCUMENT_TYPES = [
	{ name: "PDF document", uti: "com.adobe.pdf", mimeType: "application/pdf" },
	{
		name: "Word document",
		uti: "org.openxmlformats.wordprocessingml.document",
		mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	},
];

const BASE_CONFIG: ExpoConfig = {
	name: "Penlight",
	slug: "penlight",
	scheme: "penlight",
	version: "1.0.0",
	platforms: ["ios", "android"],
	orientation: "default",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
		infoPlist: {
			CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, uti }) => ({
				CFBundleTypeName: name,
				CFBundleTypeRole: "Viewer",
				LSHandlerRank: "Alternate",
				LSItemContentTypes: [uti],
			})),
			// "Open with" then delivers a copy, so the original cannot be changed.
			LSSupportsOpeningDocumentsInPlace: false,
		},
	},
	android: {
		package: APPLICATION_ID,
		allowBackup: false,
		// Expo's template and libraries add these. WRITE_EXTERNAL_STORAGE stays for the camera on Android 9 and older.
		blockedPermissions: [
			"android.permission.ACCESS_WIFI_STATE",
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
		intentFilters: [
			{
				action: "VIEW",
				category: ["DEFAULT"],
				data: DOCUMENT_TYPES.map(({ mimeType }) => ({ scheme: "content", mimeType })),
			},
		],
		adaptiveIcon: {
			foregroundImage: "./assets/icon-foreground.png",
			monochromeImage: "./assets/icon-foreground.png",
			backgroundColor: BRAND_COLOUR,
		},
	},
	plugins: [
		"expo-asset",
		"expo-font",
		// A right-to-left device language would mirror the canvas and the predictor, but not their gestures.
		["expo-localization", { supportsRTL: false }],
		"expo-sqlite",
		"expo-web-browser",
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
		[
			"expo-splash-screen",
			{ image: "./assets/icon-foreground.png", imageWidth: 240, backgroundColor: BRAND_COLOUR },
		],
		["expo-audio", { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
		[
			"expo-speech-recognition",
			{
				microphonePermission: MICROPHONE_PERMISSION,
				speechRecognitionPermission: "Penlight uses speech recognition to type what you say.",
			},
		],
		[
			"expo-image-picker",
			{
				microphonePermission: MICROPHONE_PERMISSION,
				cameraPermission: "Penlight uses the camera to add a photo to your mind map.",
				photosPermission: "Penlight opens your photos so you can add one to your mind map.",
			},
		],
	],
};

/**
 * Keeps the activity when the system text size or weight changes, or a keyboard is attached.
 * Recreating it closes the open screen, and expo-speech never restarts its engine.
 */
function withRetainedActivity(config: ExpoConfig): ExpoConfig {
	return withAndroidManifest(config, (manifestConfig) => {
		const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
		const existingChanges = attributes["android:configChanges"]?.split("|") ?? [];
		const changes = new Set([...existingChanges, "fontScale", "fontWeightAdjustment", "navigation"]);
		attributes["android:configChanges"] = [...changes].join("|");
		return manifestConfig;
	});
}

/** Expo sets NODE_ENV to "production" when it bundles a release build, which then fails without an HTTPS address. */
export default function createConfig(): ExpoConfig {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL;
	if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://"))
		throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${apiUrl}`);
	// The app reads the address from `extra`, because Metro's cache keeps an inlined variable's previous value.
	return withRetainedActivity({ ...BASE_CONFIG, extra: { apiUrl } });
}
