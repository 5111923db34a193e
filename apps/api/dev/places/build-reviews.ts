import { addDays, DAYS_PER_WEEK, getLocalTime } from '@hereabouts/shared/calendar';
import type { Language } from '@hereabouts/shared/constants';
import type { Review } from '@hereabouts/shared/contract';
import { getCyclicItem, rotateItems } from './cyclic-list';
import { CATEGORY_REVIEWS, type SamplePlace } from './sample-data';
import type { SampleReview } from './sample-schemas';
import { buildAuthorUrl, buildPlaceUrl } from './sample-urls';

// Google returns at most five reviews per place.
const MAX_REVIEW_COUNT = 5;
const REVIEW_COUNT_PER_POOL = 2;
const MAX_RATING_DEVIATION = 1.4;
const REVIEW_AGES_DAYS = [4, 23, 70, 9, 130, 15, 35, 100, 6, 190, 22, 45, 250];
const DAYS_PER_MONTH = 30;

function selectFromPool(
  pool: SampleReview[],
  placeIndex: number,
  averageRating: number,
): SampleReview[] {
  return rotateItems(pool, placeIndex * REVIEW_COUNT_PER_POOL)
    .filter(({ rating }) => Math.abs(rating - averageRating) <= MAX_RATING_DEVIATION)
    .slice(0, REVIEW_COUNT_PER_POOL);
}

function selectPooledReviews(sample: SamplePlace): SampleReview[] {
  const { city, kind, rating, indexInCategory, indexInKind } = sample;
  if (!rating) {
    return [];
  }
  const [category] = kind.categories;
  const translatedReview = city.translatedReviews?.[category][indexInCategory];
  return [
    ...(translatedReview ? [translatedReview] : []),
    ...selectFromPool(kind.reviews, indexInKind, rating.average),
    ...selectFromPool(CATEGORY_REVIEWS[category], indexInCategory, rating.average),
    { rating: Math.round(rating.average), text: '' },
  ];
}

function formatAge(ageDays: number, language: Language): string {
  const formatter = new Intl.RelativeTimeFormat(language);
  if (ageDays < DAYS_PER_WEEK) {
    return formatter.format(-ageDays, 'day');
  }
  if (ageDays < DAYS_PER_MONTH) {
    return formatter.format(-Math.floor(ageDays / DAYS_PER_WEEK), 'week');
  }
  return formatter.format(-Math.floor(ageDays / DAYS_PER_MONTH), 'month');
}

export function buildReviews(sample: SamplePlace, language: Language, now: Date): Review[] {
  const { city } = sample;
  const today = getLocalTime(now, city.timezone).date;
  const isLocalLanguage = language === city.language;
  const reviews = (sample.reviews ?? selectPooledReviews(sample)).slice(0, MAX_REVIEW_COUNT);

  return reviews.map((review, reviewIndex) => {
    const { rating, text, originalText = null } = review;
    const cityReviewIndex = sample.indexInCity * MAX_REVIEW_COUNT + reviewIndex;
    const author = review.author ?? getCyclicItem(city.authors, cityReviewIndex);
    const ageDays = getCyclicItem(REVIEW_AGES_DAYS, cityReviewIndex);
    return {
      placeId: sample.id,
      author,
      authorUrl: buildAuthorUrl(author),
      authorAvatarUrl: null,
      rating,
      text: isLocalLanguage ? (originalText ?? text) : text,
      originalText: isLocalLanguage ? null : originalText,
      relativeTime: formatAge(ageDays, language),
      visitDate: city.hasVisitDates ? addDays(today, -ageDays).slice(0, 'YYYY-MM'.length) : null,
      sourceUrl: `${buildPlaceUrl(sample.id)}/reviews/${reviewIndex}`,
    };
  });
}
