import type { Review } from '@hereabouts/shared/contract';
import type { GoogleLocalizedText, GoogleReview } from '../google-schemas';
import { mapUrl } from './url.mapper';

/** `en-US` and `en` are the same language. */
function getPrimarySubtag({ languageCode }: GoogleLocalizedText): string | undefined {
  return languageCode.split('-')[0];
}

function mapOriginalText({ text, originalText }: GoogleReview): string | null {
  if (!text || !originalText) {
    return null;
  }
  return getPrimarySubtag(text) === getPrimarySubtag(originalText) ? null : originalText.text;
}

function mapVisitDate({ year, month }: GoogleReview['visitDate']): string | null {
  return year && month ? `${year}-${String(month).padStart(2, '0')}` : null;
}

export function mapReview(review: GoogleReview, placeId: string): Review {
  return {
    placeId,
    author: review.authorAttribution.displayName,
    authorUrl: mapUrl(review.authorAttribution.uri),
    authorAvatarUrl: mapUrl(review.authorAttribution.photoUri),
    rating: Math.round(review.rating),
    text: review.text?.text ?? review.originalText?.text ?? '',
    originalText: mapOriginalText(review),
    relativeTime: review.relativePublishTimeDescription,
    visitDate: mapVisitDate(review.visitDate),
    sourceUrl: mapUrl(review.googleMapsUri),
  };
}
