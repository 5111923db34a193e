import express from 'express';
import sharp from 'sharp';
import request from 'supertest';
import { createSamplePhotoRouter } from './sample-photo-router';

const PHOTOS_PATH = '/sample-photos/places/lisbon-forno-da-se/photos';

const app = express().use(createSamplePhotoRouter());

async function fetchImage(url: string): Promise<Buffer> {
  const response = await request(app).get(url).expect(200);
  return response.body as Buffer;
}

describe('sample photo router', () => {
  it('serves a 4:3 JPEG of the requested width', async () => {
    const image = await fetchImage(`${PHOTOS_PATH}/0?widthPx=400`);

    const metadata = await sharp(image).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('serves different images for two photos of a place', async () => {
    const firstImage = await fetchImage(`${PHOTOS_PATH}/0?widthPx=100`);
    const secondImage = await fetchImage(`${PHOTOS_PATH}/1?widthPx=100`);

    expect(firstImage).not.toEqual(secondImage);
  });

  it('lets a client cache a photo', async () => {
    const response = await request(app).get(`${PHOTOS_PATH}/0?widthPx=100`);

    expect(response.headers).toMatchObject({
      'cache-control': 'public, max-age=86400',
    });
  });

  it.each([
    [404, 'an unknown place', '/sample-photos/places/unknown/photos/0?widthPx=400'],
    [404, 'an index past the last photo', `${PHOTOS_PATH}/9?widthPx=400`],
    [400, 'a missing width', `${PHOTOS_PATH}/0`],
    [400, 'a width above the maximum', `${PHOTOS_PATH}/0?widthPx=4801`],
  ])('responds with %i to %s', async (expectedStatus, _description, url) => {
    const response = await request(app).get(url);

    expect(response.status).toBe(expectedStatus);
  });
});
