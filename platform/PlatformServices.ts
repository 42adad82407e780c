import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import type { AssetReader } from "./AssetReader";
import type { AudioPlayer } from "./AudioPlayer";
import type { AudioRecorder } from "./AudioRecorder";
import type { BackButton } from "./BackButton";
import type { Cryptography } from "./Cryptography";
import type { EditorHost } from "./EditorHost";
import type { FileExporter } from "./FileExporter";
import type { FilePicker } from "./FilePicker";
import type { FileStore } from "./FileStore";
import type { ForegroundObserver } from "./ForegroundObserver";
import type { Haptics } from "./Haptics";
import type { ImagePicker } from "./ImagePicker";
import type { InAppBrowser } from "./InAppBrowser";
import type { IncomingLinks } from "./IncomingLinks";
import type { KeyboardObserver } from "./KeyboardObserver";
import type { KeyValueStore } from "./KeyValueStore";
import type { LinkSharer } from "./LinkSharer";
import type { NetworkObserver } from "./NetworkObserver";
import type { PdfHost } from "./PdfHost";
import type { Printer } from "./Printer";
import type { SecureStore } from "./SecureStore";
import type { SpeechRecognizer } from "./SpeechRecognizer";
import type { SpeechSynthesizer } from "./SpeechSynthesizer";
import type { SystemSettings } from "./SystemSettings";

/** Every device capability that the app uses. The entry point constructs it and passes it to `App`. */
export interface PlatformServices {
	/** Origin of the Penlight server, without a trailing slash. */
	apiUrl: string;
	/** The device's ISO 3166-1 alpha-2 region, such as "GB". */
	regionCode: string | null;
	/** Returns a random UUID. */
	createId(): string;
	/** While `isEnabled`, the screen neither dims nor locks. */
	setKeepAwake(isEnabled: boolean): void;
	assetReader: AssetReader;
	audioPlayer: AudioPlayer;
	audioRecorder: AudioRecorder;
	backButton: BackButton;
	cryptography: Cryptography;
	database: BaseSQLiteDatabase<"sync", unknown>;
	EditorHost: EditorHost;
	fileExporter: FileExporter;
	filePicker: FilePicker;
	fileStore: FileStore;
	foreground: ForegroundObserver;
	haptics: Haptics;
	imagePicker: ImagePicker;
	inAppBrowser: InAppBrowser;
	incomingLinks: IncomingLinks;
	keyboard: KeyboardObserver;
	keyValueStore: KeyValueStore;
	linkSharer: LinkSharer;
	network: NetworkObserver;
	PdfHost: PdfHost;
	printer: Printer;
	secureStore: SecureStore;
	speechRecognizer: SpeechRecognizer;
	speechSynthesizer: SpeechSynthesizer;
	systemSettings: SystemSettings;
}
