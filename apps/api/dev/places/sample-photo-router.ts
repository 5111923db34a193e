import { type PhotoRequest, photoRequestSchema } from '@hereabouts/shared/contract';
import { Router } from 'express';
import { renderScene } from './photos/render-scene';
import { findScene } from './photos/scenes';

const BASE_PATH = '/sample-photos';
const PHOTO_HEADERS = {
  'Cache-Control': 'public, max-age=86400',
  'Content-Type': 'image/jpeg',
};

export function buildSamplePhotoUrl({ photoRef, widthPx }: PhotoRequest): string {
  return `${BASE_PATH}/${photoRef}?widthPx=${widthPx}`;
}

/** Serves the URLs of `buildSamplePhotoUrl` when mounted at the root path. */
export function createSamplePhotoRouter(): Router {
  const jpegsByUrl = new Map<string, Promise<Buffer>>();

  return Router().get(`${BASE_PATH}/*photoRefSegments`, async (request, response) => {
    const photoRef = request.params.photoRefSegments.join('/');
    const scene = findScene(photoRef);
    if (!scene) {
      response.sendStatus(404);
      return;
    }
    const photoRequest = photoRequestSchema.safeParse({ photoRef, widthPx: request.query.widthPx });
    if (!photoRequest.success) {
      response.sendStatus(400);
      return;
    }

    const url = buildSamplePhotoUrl(photoRequest.data);
    const jpeg = jpegsByUrl.get(url) ?? renderScene(scene, photoRequest.data.widthPx);
    jpegsByUrl.set(url, jpeg);
    const body = await jpeg;
    response.set(PHOTO_HEADERS).send(body);
  });
}
