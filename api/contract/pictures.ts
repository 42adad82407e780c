import { z } from "zod";

export const MAX_PICTURE_QUERY_LENGTH = 100;

export const pictureQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_PICTURE_QUERY_LENGTH) });

export const pictureResultSchema = z.object({
	id: z.string(),
	/** Describes the picture, for use as its alternative text. */
	title: z.string(),
	/** The path of an opaque PNG on the server that listed it. */
	url: z.string().startsWith("/pictures/"),
	width: z.int().positive(),
	height: z.int().positive(),
	/** The attribution that the picture's licence requires, such as "OpenMoji, CC BY-SA 4.0". */
	credit: z.string(),
});

export type PictureResult = z.infer<typeof pictureResultSchema>;
