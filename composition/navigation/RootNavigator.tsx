import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { BackupScreen } from "@/features/account/screens/BackupScreen";
import { SignInCodeScreen } from "@/features/account/screens/SignInCodeScreen";
import { SignInEmailScreen } from "@/features/account/screens/SignInEmailScreen";
import { AdultPinScreen } from "@/features/adult/screens/AdultPinScreen";
import { LearnersScreen } from "@/features/adult/screens/LearnersScreen";
import { useLibraryLinks } from "@/features/resources/hooks/useLibraryLinks";
import { BarResourcesScreen } from "@/features/resources/screens/BarResourcesScreen";
import { ResourcePreviewScreen } from "@/features/resources/screens/ResourcePreviewScreen";
import { AboutScreen } from "@/features/settings/screens/AboutScreen";
import { ColourSettingsScreen } from "@/features/settings/screens/ColourSettingsScreen";
import { FontSettingsScreen } from "@/features/settings/screens/FontSettingsScreen";
import { LicencesScreen } from "@/features/settings/screens/LicencesScreen";
import { MyWordsScreen } from "@/features/spelling/screens/MyWordsScreen";
import type { RootRoutes } from "@/shared/navigation/routes";
import { useAllowedTools } from "@/shared/tools/AllowedToolsContext";
import { DocumentScreen } from "../document/DocumentScreen";
import { ExamRoute } from "../exam/ExamRoute";
import { ExamSetupRoute } from "../exam/ExamSetupRoute";
import { ReaderScreen } from "../reader/ReaderScreen";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootRoutes>();

// These screens and their chart and sorting libraries are evaluated on first use, and not at start-up.
const loadAnalyticsScreen = (): ComponentType =>
	require("@/features/analytics/screens/AnalyticsScreen").AnalyticsScreen;
const loadVocabBarEditorScreen = (): ComponentType =>
	require("@/features/vocabulary/screens/VocabBarEditorScreen").VocabBarEditorScreen;
const loadWorkspaceRoute = (): ComponentType => require("../workspace/WorkspaceRoute").WorkspaceRoute;

/** During an exam only the Exam route exists, so no gesture, link or action can reach another screen. */
export function RootNavigator(): ReactElement {
	const isMotionReduced = useReducedMotion();
	const { isUnrestricted } = useAllowedTools();
	useLibraryLinks();
	return (
		<Stack.Navigator
			screenOptions={{
				headerShown: false,
				animation: isMotionReduced ? "none" : "default",
				// On iOS 26 any rightward drag would otherwise go back, including one on a slider or the predictor.
				fullScreenGestureEnabled: false,
			}}
		>
			{isUnrestricted && (
				<Stack.Group>
					<Stack.Screen name="Tabs" component={TabNavigator} />
					<Stack.Screen name="Document" component={DocumentScreen} />
					{/* The iOS back swipe would compete with panning the canvas. */}
					<Stack.Screen
						name="Workspace"
						getComponent={loadWorkspaceRoute}
						options={{ gestureEnabled: false }}
					/>
					<Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
					<Stack.Screen name="VocabBarEditor" getComponent={loadVocabBarEditorScreen} />
					<Stack.Screen name="BarResources" component={BarResourcesScreen} />
					<Stack.Screen name="ResourcePreview" component={ResourcePreviewScreen} />
					<Stack.Screen name="FontSettings" component={FontSettingsScreen} />
					<Stack.Screen name="ColourSettings" component={ColourSettingsScreen} />
					<Stack.Screen name="MyWords" component={MyWordsScreen} />
					<Stack.Screen name="About" component={AboutScreen} />
					<Stack.Screen name="Licences" component={LicencesScreen} />
					<Stack.Screen name="AdultPin" component={AdultPinScreen} />
					<Stack.Screen name="Learners" component={LearnersScreen} />
					<Stack.Screen name="Backup" component={BackupScreen} />
					<Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
					<Stack.Screen name="SignInCode" component={SignInCodeScreen} />
					<Stack.Screen name="Analytics" getComponent={loadAnalyticsScreen} />
					<Stack.Screen name="ExamSetup" component={ExamSetupRoute} />
				</Stack.Group>
			)}
			<Stack.Screen name="Exam" component={ExamRoute} options={{ gestureEnabled: false }} />
		</Stack.Navigator>
	);
}
