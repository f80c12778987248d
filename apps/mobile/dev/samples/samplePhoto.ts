import type { Photo } from "@/domain/schemas/photo";

const ARTWORK_COUNT = 3;
const ARTWORK_BACKDROP = "#B9C0AE";
const BACKDROPS = { front: ARTWORK_BACKDROP, side: "#B4BEC8", back: "#C4BBA6", detail: "#C9B8AC" };

const jpegCache = new Map<string, Promise<Uint8Array>>();

/** Draws a dress form whose fit improves with the round, on a backdrop that differs by view. */
export function createSamplePhoto(
  round: number,
  { viewAngle, width, height }: Photo
): Promise<Uint8Array> {
  const artworkUrl = `/samples/round-${Math.min(round, ARTWORK_COUNT)}.svg`;
  const backdrop = BACKDROPS[viewAngle ?? "front"];
  const cacheKey = [artworkUrl, backdrop, width, height].join();
  const jpeg = jpegCache.get(cacheKey) ?? renderArtwork(artworkUrl, backdrop, width, height);
  jpegCache.set(cacheKey, jpeg);
  return jpeg;
}

async function renderArtwork(
  artworkUrl: string,
  backdrop: string,
  width: number,
  height: number
): Promise<Uint8Array> {
  const svg = await (await fetch(artworkUrl)).text();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg.replace(ARTWORK_BACKDROP, backdrop))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
  return new Uint8Array(await jpeg.arrayBuffer());
}
