import { googleReviewSchema } from '../google-schemas';
import { mapReview } from './review.mapper';

describe('mapReview', () => {
  it('keeps the attribution that Google requires', () => {
    const googleReview = googleReviewSchema.parse({
      rating: 5,
      relativePublishTimeDescription: '2 weeks ago',
      authorAttribution: {
        displayName: 'Marta L.',
        uri: '//example.com/marta',
        photoUri: '//example.com/marta.jpg',
      },
      visitDate: { year: 2027, month: 1 },
      googleMapsUri: 'https://example.com/review',
    });

    expect(mapReview(googleReview, 'place-1')).toMatchObject({
      author: 'Marta L.',
      authorUrl: 'https://example.com/marta',
      authorAvatarUrl: 'https://example.com/marta.jpg',
      relativeTime: '2 weeks ago',
      visitDate: '2027-01',
      sourceUrl: 'https://example.com/review',
    });
  });

  it('returns empty text for a rating-only review', () => {
    const googleReview = googleReviewSchema.parse({ rating: 3 });

    expect(mapReview(googleReview, 'place-1')).toMatchObject({ text: '', originalText: null });
  });

  it.each([
    ['pt', 'Original'],
    ['en', null],
    ['en-US', null],
  ])('maps the %s original of an English review to %s', (languageCode, expectedOriginalText) => {
    const googleReview = googleReviewSchema.parse({
      rating: 4,
      text: { text: 'Displayed', languageCode: 'en' },
      originalText: { text: 'Original', languageCode },
    });

    expect(mapReview(googleReview, 'place-1')).toMatchObject({
      text: 'Displayed',
      originalText: expectedOriginalText,
    });
  });
});
