import sharp from "sharp";
import { LruMap } from "toad-cache";
import type { PictureResult } from "../../api/contract/pictures";
import { ServiceError } from "../http/ServiceError";
import { SearchIndex } from "../search/SearchIndex";
import type { Picture } from "./pictureSets";
import { isSuitableQuery } from "./suitability";

const MAX_RESULT_COUNT = 30;
const PICTURE_SIZE = 512;
const PICTURE_PADDING = 32;
const MAX_CACHED_PNG_COUNT = 1000;
/** An opaque background keeps dark outlines visible on a dark page. */
const BACKGROUND_COLOUR = "#FFFFFF";

async function renderPng(picture: Picture): Promise<Buffer> {
	const contentSize = PICTURE_SIZE - 2 * PICTURE_PADDING;
	const padding = PICTURE_PADDING;
	return sharp(await picture.readSvg())
		.resize(contentSize, contentSize, { fit: "contain", background: BACKGROUND_COLOUR })
		.flatten({ background: BACKGROUND_COLOUR })
		.extend({ top: padding, right: padding, bottom: padding, left: padding, background: BACKGROUND_COLOUR })
		.png()
		.toBuffer();
}

function createPictureResult({ id, title, credit }: Picture): PictureResult {
	return { id, title, url: `/pictures/${id}.png`, width: PICTURE_SIZE, height: PICTURE_SIZE, credit };
}

export class PictureService {
	private readonly picturesById: Map<string, Picture>;
	private readonly index: SearchIndex<Picture>;
	private readonly pngCache = new LruMap<Buffer>(MAX_CACHED_PNG_COUNT);

	constructor(pictures: Picture[]) {
		this.picturesById = new Map(pictures.map((picture) => [picture.id, picture]));
		this.index = new SearchIndex(pictures, ({ title, keywords }) => ({ title, summary: keywords, body: "" }));
	}

	searchPictures(query: string): PictureResult[] {
		if (!isSuitableQuery(query)) return [];
		return this.index.findItems(query).slice(0, MAX_RESULT_COUNT).map(createPictureResult);
	}

	async getPng(pictureId: string): Promise<Buffer> {
		const picture = this.picturesById.get(pictureId);
		if (!picture) throw new ServiceError("notFound", `No picture has id ${pictureId}`);
		const png = this.pngCache.get(pictureId) ?? (await renderPng(picture));
		this.pngCache.set(pictureId, png);
		return png;
	}
}
