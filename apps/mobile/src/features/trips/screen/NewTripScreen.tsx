import { addDays, getLocalTime } from '@hereabouts/shared/calendar';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Button } from '../../../components/ui/Button';
import { useNow } from '../../../hooks/useNow';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import type { NamedLocation } from '../../../stores/settingsStore';
import { useStores } from '../../../stores/StoresContext';
import { addTrip } from '../../../stores/tripsStore';
import { DestinationSearch } from '../../location/components/DestinationSearch';
import { DateRangeFields } from '../components/DateRangeFields';
import { createTrip } from '../model/createTrip';
import type { DateRange } from '../model/tripDates';

const DEFAULT_DAY_COUNT = 4;

interface TripFormValues {
  destination: NamedLocation | null;
  dates: DateRange;
}

function useDefaultValues(): TripFormValues {
  const { t } = useTranslation();
  const { deviceTimezone } = useLocale();
  const [simulatedLocation] = useSetting('simulatedLocation');
  const today = getLocalTime(useNow(), deviceTimezone).date;
  return {
    // A pinned point gets its real zone when the trip's suggestions load.
    destination:
      simulatedLocation?.name === null
        ? { ...simulatedLocation, name: t('location.pinned'), timezone: deviceTimezone }
        : simulatedLocation,
    dates: { startDate: addDays(today, 1), endDate: addDays(today, DEFAULT_DAY_COUNT) },
  };
}

export function NewTripScreen(): ReactNode {
  const { t } = useTranslation();
  const { analytics } = useServices();
  const stores = useStores();
  const form = useForm({ defaultValues: useDefaultValues(), mode: 'onChange' });

  const submitForm = form.handleSubmit(({ destination, dates }) => {
    if (destination) {
      const trip = createTrip(randomUUID(), destination, dates);
      addTrip(stores.trips, trip);
      analytics.trackEvent('trip_created');
      router.replace(`/trip/${trip.id}`);
    }
  });

  return (
    <FormProvider {...form}>
      <ScrollScreen>
        <ScreenHeader title={t('trips.new')} hasBackButton />
        <Controller
          control={form.control}
          name="destination"
          rules={{ required: t('trips.errors.destinationRequired') }}
          render={({ field, fieldState, formState }) => (
            <DestinationSearch
              label={t('trips.destination')}
              value={field.value}
              // The value is null for as long as the user is still searching.
              error={formState.isSubmitted ? fieldState.error?.message : undefined}
              onChange={field.onChange}
            />
          )}
        />
        <DateRangeFields />
        <Button
          label={t('trips.create')}
          disabled={form.formState.isSubmitting || form.formState.isSubmitSuccessful}
          onPress={() => void submitForm()}
        />
      </ScrollScreen>
    </FormProvider>
  );
}
