import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/actions';
import { buildReview } from '../../../../test/factories';
import { getOpenedUrls } from '../../../../test/queries';
import { renderPlace } from '../../../../test/renderPlace';

it('says how the reviews were selected', async () => {
  await renderPlace(
    { ratingCount: 862 },
    { reviews: Array.from({ length: 5 }, () => buildReview()) },
  );

  expect(screen.getByText('The 5 most relevant of 862')).toBeVisible();
});

it.each([
  ['See all 862', 'https://maps.example/reviews'],
  ['Marta L.', 'https://maps.example/author'],
  ['Open the review by Marta L. in Google Maps', 'https://maps.example/source'],
])('links "%s" to %s', async (linkName, expectedUrl) => {
  const review = buildReview({
    author: 'Marta L.',
    authorUrl: 'https://maps.example/author',
    sourceUrl: 'https://maps.example/source',
  });
  await renderPlace(
    { ratingCount: 862, reviewsUrl: 'https://maps.example/reviews' },
    { reviews: [review] },
  );

  await pressControl('link', linkName);

  expect(getOpenedUrls()).toEqual([expectedUrl]);
});

it('expands a long review', async () => {
  await renderPlace({}, { reviews: [buildReview({ text: 'Very good. '.repeat(40) })] });

  await pressButton('Read more');

  expect(screen.getByText(/^Very good/).props.numberOfLines).toBeUndefined();
});

it('shows the original of a translated review', async () => {
  await renderPlace(
    {},
    { reviews: [buildReview({ text: 'Very good.', originalText: 'Muito bom.' })] },
  );

  await pressButton('Show original');

  expect(screen.getByText('Muito bom.')).toBeVisible();
});

it('shows the month of the visit', async () => {
  await renderPlace({}, { reviews: [buildReview({ visitDate: '2027-01' })] });

  expect(screen.getByText(/Visited January 2027/)).toBeVisible();
});

it('labels a review without text', async () => {
  await renderPlace({}, { reviews: [buildReview({ text: '' })] });

  expect(screen.getByText(/Rating only/)).toBeVisible();
});

it('says so when a place has no reviews', async () => {
  await renderPlace({ rating: null, ratingCount: 0 }, { reviews: [] });

  expect(screen.getByText('No one has written a review yet.')).toBeVisible();
});
