import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../../components/ui/Banner';
import { useNow } from '../../../../hooks/useNow';
import { useShowToast } from '../../../../hooks/useShowToast';
import { useLocale } from '../../../../i18n/LocaleProvider';
import type { LabeledAction } from '../../../../stores/toastStore';
import type { Trip } from '../../../../stores/tripsStore';
import { useUpdateTrip } from '../../hooks/useTrip';
import type { PlanStop } from '../../model/plan';
import { getDestinationDate } from '../../model/tripDates';
import { findNearestOpenDate, moveVisit } from '../../model/visits';

export function ClosedDayWarning({
  trip,
  stop: { visit, place },
}: {
  trip: Trip;
  stop: PlanStop;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const showToast = useShowToast();
  const updateTrip = useUpdateTrip(trip.id);
  const today = getDestinationDate(trip, useNow());
  if (visit.date < today) {
    return null;
  }
  const openDate = findNearestOpenDate(trip, place, visit.date, today);

  function buildMoveAction(newDate: string): LabeledAction {
    const date = formatDate(newDate, 'weekdayDayMonth');
    return {
      label: t('plan.moveVisit', { date }),
      onPress: () => {
        updateTrip((current) => moveVisit(current, visit, newDate));
        showToast(t('plan.visitMoved', { name: place.name, date }));
      },
    };
  }

  return (
    <View className="px-3 pb-3">
      <Banner
        isSilent
        tone="danger"
        message={t(openDate ? 'plan.closedThisDay' : 'plan.closedEveryDay')}
        action={openDate ? buildMoveAction(openDate) : undefined}
      />
    </View>
  );
}
