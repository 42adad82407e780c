import type { PlatformServices } from "@/platform/PlatformServices";
import { recordOutput } from "./outputLog";
import { previewOptions } from "./previewOptions";
import { assetReader } from "./services/assetReader";
import { audioPlayer } from "./services/audioPlayer";
import { audioRecorder } from "./services/audioRecorder";
import { createBackButton } from "./services/backButton";
import { cryptography } from "./services/cryptography";
import { openDatabase } from "./services/database";
import { haptics, systemSettings } from "./services/deviceFeedback";
import { fileExporter } from "./services/fileExporter";
import { filePicker } from "./services/filePicker";
import { fileStore } from "./services/fileStore";
import { foregroundObserver } from "./services/foregroundObserver";
import { IframeEditorHost } from "./services/IframeEditorHost";
import { imagePicker } from "./services/imagePicker";
import { incomingLinks } from "./services/incomingLinks";
import { createKeyboardObserver } from "./services/keyboardObserver";
import { keyValueStore } from "./services/keyValueStore";
import { networkObserver } from "./services/networkObserver";
import { PreviewPdfHost } from "./services/PreviewPdfHost";
import { printer } from "./services/printer";
import { secureStore } from "./services/secureStore";
import { createSpeechRecognizer } from "./services/speechRecognizer";
import { createSpeechSynthesizer } from "./services/speechSynthesizer";
import { inAppBrowser, linkSharer } from "./services/webLinks";

/** Browser stand-ins for the phone's capabilities. They persist across a reload, so a reload tests a restart. */
export async function createPreviewServices(): Promise<PlatformServices> {
	return {
		apiUrl: previewOptions.apiUrl,
		regionCode: new Intl.Locale(navigator.language).region ?? null,
		createId: () => crypto.randomUUID(),
		setKeepAwake: (isEnabled) => recordOutput("keepAwake", isEnabled),
		assetReader,
		audioPlayer,
		audioRecorder,
		backButton: createBackButton(),
		cryptography,
		database: await openDatabase(),
		EditorHost: IframeEditorHost,
		fileExporter,
		filePicker,
		fileStore,
		foreground: foregroundObserver,
		haptics,
		imagePicker,
		inAppBrowser,
		incomingLinks,
		keyboard: createKeyboardObserver(),
		keyValueStore,
		linkSharer,
		network: networkObserver,
		PdfHost: PreviewPdfHost,
		printer,
		secureStore,
		speechRecognizer: createSpeechRecognizer(),
		speechSynthesizer: createSpeechSynthesizer(),
		systemSettings,
	};
}
