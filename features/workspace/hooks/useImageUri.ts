import { useQuery } from "@tanstack/react-query";
import { usePlatform } from "@/platform/PlatformContext";

/** Returns undefined until the path is resolved. */
export function useImageUri(imagePath: string): string | undefined {
	const { fileStore } = usePlatform();
	return useQuery({
		queryKey: ["imageUri", imagePath],
		queryFn: () => fileStore.resolveUri(imagePath),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	}).data;
}
