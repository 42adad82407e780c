import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
	Library: undefined;
	Resources: undefined;
	Settings: undefined;
};

/** An item route without its ID creates a new item, which is kept only once it has content. */
export type RootRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	/** `vocabBarId` opens that bar with the document, and `worksheetId` attaches that worksheet. */
	Document: { documentId?: string; vocabBarId?: string; worksheetId?: string };
	VocabBarEditor: { barId?: string; tabId?: string };
	BarResources: undefined;
	/** `shouldDownload` is set by a link. */
	ResourcePreview: { itemId: string; shouldDownload?: boolean };
	Workspace: { workspaceId?: string };
	Reader: { worksheetId: string };
	FontSettings: undefined;
	ColourSettings: undefined;
	MyWords: undefined;
	About: undefined;
	Licences: undefined;
	AdultPin: undefined;
	Learners: undefined;
	Backup: undefined;
	SignInEmail: { email?: string };
	SignInCode: { email: string };
	/** `documentId` is null for a PDF that has no answers yet. */
	Analytics: { documentId: string | null };
	/** `worksheetId` is preselected as the exam paper. */
	ExamSetup: { worksheetId: string | null };
	Exam: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends RootRoutes {}
	}
}
