import { createMediaNode } from "./mediaNode";

export const VoiceNoteNode = createMediaNode("voiceNote", "voiceNoteId");
