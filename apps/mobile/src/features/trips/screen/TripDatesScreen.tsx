import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import type { Trip } from '../../../stores/tripsStore';
import { goBack } from '../../../utils/navigation';
import { DateRangeFields } from '../components/DateRangeFields';
import { useTrip, useUpdateTrip } from '../hooks/useTrip';
import { rescheduleTrip } from '../model/tripDates';

function TripDatesForm({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const updateTrip = useUpdateTrip(trip.id);
  const form = useForm({
    defaultValues: { dates: { startDate: trip.startDate, endDate: trip.endDate } },
    mode: 'onChange',
  });
  const dates = useWatch({ control: form.control, name: 'dates' });
  const droppedVisitCount = trip.visits.length - rescheduleTrip(trip, dates).visits.length;

  const submitForm = form.handleSubmit(() => {
    updateTrip((current) => rescheduleTrip(current, dates));
    goBack();
  });

  return (
    <FormProvider {...form}>
      <ScrollScreen>
        <ScreenHeader title={t('trips.editDates')} subtitle={trip.destinationName} hasBackButton />
        <DateRangeFields />
        {droppedVisitCount > 0 && (
          <Banner tone="warning" message={t('trips.droppedVisits', { count: droppedVisitCount })} />
        )}
        <Button
          label={t('common.save')}
          disabled={form.formState.isSubmitting || form.formState.isSubmitSuccessful}
          onPress={() => void submitForm()}
        />
      </ScrollScreen>
    </FormProvider>
  );
}

export function TripDatesScreen({ tripId }: { tripId: string }): ReactNode {
  const trip = useTrip(tripId);
  return trip ? <TripDatesForm trip={trip} /> : <NotFoundScreen />;
}
