import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { ExamProvider } from "@/features/exam/components/ExamProvider";
import { AdultGateProvider } from "@/shared/adultPin/AdultGateProvider";
import { AudioFocus } from "@/shared/audio/AudioFocus";
import { AudioFocusContext } from "@/shared/audio/AudioFocusContext";
import { ImportFailureHost } from "@/shared/files/ImportFailureHost";
import { PdfProcessorProvider } from "@/shared/pdf/PdfProcessorProvider";
import { ProfileProvider } from "@/shared/profiles/ProfileProvider";
import { SpeechProvider } from "@/shared/speech/SpeechProvider";
import { TaskProgressHost } from "@/shared/tasks/TaskProgressHost";
import { ConfirmationHost } from "@/ui/molecules/ConfirmationHost";
import { SheetHost } from "@/ui/molecules/SheetHost";
import { ToastHost } from "@/ui/molecules/ToastHost";
import { DatabaseGate } from "./DatabaseGate";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

/** A failed request shows its screen's Retry state at once, online or not. */
function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: { retry: false, networkMode: "always" },
			mutations: { networkMode: "always" },
		},
	});
}

/** Sheets render inside `SheetHost`, so every context that they read is provided above it. */
export function SessionProviders({ children }: PropsWithChildren): ReactElement {
	const [audioFocus] = useState(() => new AudioFocus());
	const [queryClient] = useState(createQueryClient);
	return (
		<DatabaseGate>
			<PdfProcessorProvider>
				<QueryClientProvider client={queryClient}>
					<AudioFocusContext value={audioFocus}>
						<ProfileProvider>
							<ExamProvider>
								<SpeechProvider>
									<ThemedNavigationContainer>
										<AdultGateProvider>
											<SheetHost>
												{children}
												<ConfirmationHost />
												<TaskProgressHost />
												<ImportFailureHost />
											</SheetHost>
										</AdultGateProvider>
										<ToastHost />
									</ThemedNavigationContainer>
								</SpeechProvider>
							</ExamProvider>
						</ProfileProvider>
					</AudioFocusContext>
				</QueryClientProvider>
			</PdfProcessorProvider>
		</DatabaseGate>
	);
}
