import type { ExpoConfig } from "expo/config";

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

const config: ExpoConfig = {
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
		"expo-localization",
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

export default config;
