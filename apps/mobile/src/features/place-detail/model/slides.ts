import type { PhotoAttribution, Place } from '@hereabouts/shared/contract';

export interface PhotoSlide {
  kind: 'photo';
  uri: string;
  attribution: PhotoAttribution | undefined;
}

export type Slide = PhotoSlide | { kind: 'unlock'; lockedPhotoCount: number };

export function pairWithAttributions(photoUris: string[], place: Place): PhotoSlide[] {
  return photoUris.map((uri, index) => ({
    kind: 'photo',
    uri,
    attribution: place.photoAttributions[index],
  }));
}

/** Replaces the photos above the tier's limit with one unlock tile. */
export function limitSlides(photos: PhotoSlide[], maxPhotoCount: number): Slide[] {
  if (photos.length <= maxPhotoCount) {
    return photos;
  }
  return [
    ...photos.slice(0, maxPhotoCount),
    { kind: 'unlock', lockedPhotoCount: photos.length - maxPhotoCount },
  ];
}

export function countPhotos(slides: Slide[]): number {
  return slides.filter(({ kind }) => kind === 'photo').length;
}
