import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useSetting } from '../../../hooks/useSetting';
import { useShowToast } from '../../../hooks/useShowToast';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { buildGoogleDirectionsUrl, type MapStop } from '../../../utils/mapUrls';
import { joinWithCommas } from '../../../utils/text';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

const MIN_STOP_COUNT = 2;
// Google Maps takes nine waypoints and a destination in its app, but three waypoints in a browser.
const MAX_STOP_COUNT = 10;
const MAX_BROWSER_STOP_COUNT = 4;

interface RouteButtonProps {
  /** Distinguishes the button from others on the screen. */
  routeName: string;
  stops: MapStop[];
}

export function RouteButton({ routeName, stops }: RouteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const showToast = useShowToast();
  const [travelMode] = useSetting('travelMode');
  const { isLocked, runIfUnlocked } = useFeatureGate('routes');

  function openRoute(): void {
    const destination = stops.at(-1);
    if (!destination || stops.length < MIN_STOP_COUNT) {
      showToast(t('route.tooFewStops', { limit: MIN_STOP_COUNT }));
    } else if (stops.length > MAX_STOP_COUNT) {
      showToast(t('route.tooManyStops', { limit: MAX_STOP_COUNT, total: stops.length }));
    } else {
      openUrl(buildGoogleDirectionsUrl(destination, travelMode, stops.slice(0, -1)));
    }
  }

  return (
    <>
      <Button
        isCompact
        tone="primary"
        icon={isLocked ? 'lock-closed' : 'navigate-outline'}
        label={t('route.open')}
        aria-label={joinWithCommas(
          t('route.open'),
          routeName,
          isLocked && t('common.requiresPremium'),
        )}
        onPress={() => runIfUnlocked(openRoute)}
      />
      {!isLocked && stops.length > MAX_BROWSER_STOP_COUNT && (
        <Text variant="caption" color="textMuted" className="w-full pt-1">
          {t('route.needsMapsApp', { limit: MAX_BROWSER_STOP_COUNT })}
        </Text>
      )}
    </>
  );
}
