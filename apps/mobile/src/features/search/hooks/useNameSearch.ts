import type { Place } from '@hereabouts/shared/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlaceSearchQuery } from '../../../queries/usePlaceSearchQuery';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { parseSearchQuery } from '../../../utils/searchQuery';
import { type ActiveLocation, useActiveLocation } from '../../location/hooks/useActiveLocation';
import { useSearchRadius } from '../../location/hooks/useSearchRadius';
import { addRecentQuery } from '../model/addRecentQuery';

export interface NameSearch {
  text: string;
  submittedText: string | null;
  location: ActiveLocation;
  radiusM: number;
  query: UseQueryResult<Place[]>;
  changeText: (text: string) => void;
  submitText: (text: string) => void;
}

/** Searches on submit rather than on each keystroke, because every search is billed. */
export function useNameSearch(): NameSearch {
  const { analytics } = useServices();
  const stores = useStores();
  const location = useActiveLocation();
  const { radiusM } = useSearchRadius();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const query = usePlaceSearchQuery(
    submittedText && location.searchCenter
      ? { ...location.searchCenter, radiusM, query: submittedText }
      : null,
  );

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setSubmittedText(null);
    }
  }

  function submitText(newText: string): void {
    const queryText = parseSearchQuery(newText);
    if (queryText === null) {
      return;
    }
    Keyboard.dismiss();
    setText(queryText);
    setSubmittedText(queryText);
    stores.recentQueries.setState(({ recentQueries }) => ({
      recentQueries: addRecentQuery(recentQueries, {
        text: queryText,
        at: new Date().toISOString(),
      }),
    }));
    analytics.trackEvent('search_submitted');
  }

  return { text, submittedText, location, radiusM, query, changeText, submitText };
}
