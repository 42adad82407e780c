import { FakeFileStore } from "@/test/fakes/FakeFileStore";
import { FakeAudioPlayer } from "@/test/fakes/mediaDevices";
import { AudioFocus } from "./AudioFocus";
import { VoiceNotePlayer } from "./VoiceNotePlayer";

let dependencies;
let player;

beforeEach(() => {
	dependencies = {
		audioPlayer: new FakeAudioPlayer(),
		fileStore: new FakeFileStore(),
		audioFocus: new AudioFocus(),
		onError: jest.fn(),
	};
	player = new VoiceNotePlayer(dependencies);
});

function listPlayingFiles() {
	return dependencies.audioPlayer.activeRequests.map(({ uri }) => uri.split("/").at(-1));
}

test("plays only the last of two notes that start together", async () => {
	await Promise.all([player.togglePlayback("a.m4a"), player.togglePlayback("b.m4a")]);
	expect(listPlayingFiles()).toEqual(["b.m4a"]);
});

test("a second toggle stops the note", async () => {
	await player.togglePlayback("a.m4a");
	await player.togglePlayback("a.m4a");
	expect(listPlayingFiles()).toEqual([]);
});

test("stops when other audio takes the focus", async () => {
	await player.togglePlayback("a.m4a");
	await dependencies.audioFocus.acquire({});
	expect(listPlayingFiles()).toEqual([]);
});

test("reports a playback error", async () => {
	await player.togglePlayback("a.m4a");
	dependencies.audioPlayer.activeRequests[0].onError();
	expect(dependencies.onError).toHaveBeenCalledTimes(1);
});
