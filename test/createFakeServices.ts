import { createFakeStorage } from "./createFakeStorage";
import {
	FakeBackButton,
	FakeIncomingLinks,
	FakeKeyboardObserver,
	FakeNetworkObserver,
} from "./fakes/deviceObservers";
import { createFakeEditorServices } from "./fakes/FakeEditorPage";
import { FakeEventSource } from "./fakes/FakeEventSource";
import { FakeFileExporter } from "./fakes/FakeFileExporter";
import { FakeFilePicker } from "./fakes/FakeFilePicker";
import { FakePdfPage } from "./fakes/FakePdfPage";
import { FakePrinter } from "./fakes/FakePrinter";
import { FakeSpeechSynthesizer } from "./fakes/FakeSpeechSynthesizer";
import { fakeAssetReader } from "./fakes/fakeAssetReader";
import {
	FakeAudioPlayer,
	FakeAudioRecorder,
	FakeHaptics,
	FakeImagePicker,
	FakeSpeechRecognizer,
	FakeSystemSettings,
} from "./fakes/mediaDevices";
import { nodeCryptography } from "./fakes/nodeCryptography";
import { FakeInAppBrowser, FakeLinkSharer } from "./fakes/webLinks";

/** A complete PlatformServices value. Rendering the app twice with the same value simulates a restart. */
export async function createFakeServices(overrides = {}) {
	const pdfPage = new FakePdfPage();
	return {
		...(await createFakeStorage()),
		...createFakeEditorServices(),
		// A test that makes requests passes the address of a server that it started.
		apiUrl: "unconfigured:",
		regionCode: "GB",
		setKeepAwake: () => undefined,
		assetReader: fakeAssetReader,
		audioPlayer: new FakeAudioPlayer(),
		audioRecorder: new FakeAudioRecorder(),
		backButton: new FakeBackButton(),
		foreground: new FakeEventSource(),
		haptics: new FakeHaptics(),
		imagePicker: new FakeImagePicker(),
		cryptography: nodeCryptography,
		inAppBrowser: new FakeInAppBrowser(),
		fileExporter: new FakeFileExporter(),
		filePicker: new FakeFilePicker(),
		incomingLinks: new FakeIncomingLinks(),
		keyboard: new FakeKeyboardObserver(),
		linkSharer: new FakeLinkSharer(),
		network: new FakeNetworkObserver(),
		pdfPage,
		PdfHost: pdfPage.Host,
		printer: new FakePrinter(),
		speechRecognizer: new FakeSpeechRecognizer(),
		speechSynthesizer: new FakeSpeechSynthesizer(),
		systemSettings: new FakeSystemSettings(),
		...overrides,
	};
}
