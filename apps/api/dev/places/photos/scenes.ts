import { getCyclicItem } from '../cyclic-list';
import { SAMPLE_PLACES, type SamplePlace } from '../sample-data';

interface Palette {
  wallTop: string;
  wallBottom: string;
  table: string;
}

export interface Scene {
  palette: Palette;
  /** Noto Emoji names. */
  illustrations: { left: string; center: string; right: string };
  /** Determines the positions and sizes of the bokeh circles. */
  seed: string;
}

const PALETTES: Palette[] = [
  { wallTop: '#1F5F57', wallBottom: '#7FDCC8', table: '#8B5A3C' },
  { wallTop: '#842423', wallBottom: '#E8A070', table: '#8B5A3C' },
  { wallTop: '#8A3C0E', wallBottom: '#F0A81C', table: '#7A4A2E' },
  { wallTop: '#3B1A5A', wallBottom: '#D9719F', table: '#4E3028' },
  { wallTop: '#17558A', wallBottom: '#9BDCF2', table: '#C89B6A' },
  { wallTop: '#B0476B', wallBottom: '#FBD0C4', table: '#A56E4A' },
  { wallTop: '#3A5A26', wallBottom: '#C5DB8A', table: '#7A4A2E' },
  { wallTop: '#161B4A', wallBottom: '#7377D6', table: '#4E3028' },
  { wallTop: '#A2663A', wallBottom: '#F8E3BC', table: '#6B4230' },
  { wallTop: '#2A6F8E', wallBottom: '#F3D596', table: '#A56E4A' },
  { wallTop: '#5B4494', wallBottom: '#DCC8F4', table: '#B98657' },
];

// Coprime with the palette count, so that no two photos of a place share a palette.
const PALETTE_STEP_PER_PHOTO = 3;

function buildPhotoRef(placeId: string, photoIndex: number): string {
  return `places/${placeId}/photos/${photoIndex}`;
}

function buildScene(sample: SamplePlace, photoIndex: number): Scene {
  const { left, center, right } = sample.kind.illustrations;
  const illustrationIndex = sample.indexInKind + photoIndex;
  return {
    palette: getCyclicItem(PALETTES, sample.indexInCity + photoIndex * PALETTE_STEP_PER_PHOTO),
    illustrations: {
      left: getCyclicItem(left, illustrationIndex),
      center: getCyclicItem(center, illustrationIndex),
      right: getCyclicItem(right, illustrationIndex),
    },
    seed: buildPhotoRef(sample.id, photoIndex),
  };
}

export function listPhotoRefs({ id, photoCount }: SamplePlace): string[] {
  return Array.from({ length: photoCount }, (_, photoIndex) => buildPhotoRef(id, photoIndex));
}

const SCENES_BY_PHOTO_REF = new Map(
  SAMPLE_PLACES.flatMap((sample) =>
    listPhotoRefs(sample).map((photoRef, photoIndex) => [photoRef, buildScene(sample, photoIndex)]),
  ),
);

export function findScene(photoRef: string): Scene | undefined {
  return SCENES_BY_PHOTO_REF.get(photoRef);
}
