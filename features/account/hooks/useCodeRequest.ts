import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { requestSignInCode } from "@/api/auth";
import { createApiClient } from "@/api/client";
import { usePlatform } from "@/platform/PlatformContext";

/** Mails a sign-in code to the email that `mutate` receives. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
	const { apiUrl } = usePlatform();
	return useMutation({ mutationFn: (email: string) => requestSignInCode(createApiClient(apiUrl), email) });
}
