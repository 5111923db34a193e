import {
  buildCollection,
  buildInvite,
  buildPlace,
  buildSavedPlace,
  buildTrip,
} from '../../../../test/factories';
import { createFakeStorage } from '../../../../test/fakes/createFakeStorage';
import { seedStorage, type StoredData } from '../../../../test/seedStorage';
import { createStores } from '../../../stores/createStores';
import { buildExportFile, type ExportFile } from './buildExportFile';

const expectedPlace = { id: 'cafe', name: 'Café Amêndoa', lat: 38.7, lng: -9.1 };
const place = buildPlace(expectedPlace);

async function exportData(data: StoredData): Promise<ExportFile> {
  const storage = createFakeStorage();
  await seedStorage(storage, data);
  const stores = createStores(storage);
  await stores.hydrateAll();
  return buildExportFile(stores, new Date('2027-02-08T12:00Z'));
}

it('names its format and version', async () => {
  expect(await exportData({})).toMatchObject({
    format: 'hereabouts-export',
    version: 1,
    exportedAt: '2027-02-08T12:00:00.000Z',
  });
});

it('gives the name and coordinates of the place in every kind of record', async () => {
  const file = await exportData({
    savedPlaces: [buildSavedPlace(place)],
    collections: [buildCollection([place])],
    trips: [buildTrip([place])],
    invites: [buildInvite(place)],
  });

  expect(file).toMatchObject({
    savedPlaces: [{ place: expectedPlace }],
    collections: [{ places: [expectedPlace] }],
    trips: [{ places: [expectedPlace] }],
    invites: [{ place: expectedPlace }],
  });
});

it('exports one place on two days as two visits', async () => {
  const visits = [
    { placeId: 'cafe', date: '2027-04-05' },
    { placeId: 'cafe', date: '2027-04-06' },
  ];

  const file = await exportData({ trips: [buildTrip([place], { visits })] });

  expect(file.trips).toMatchObject([{ visits }]);
});

it('leaves out a pending removal', async () => {
  const file = await exportData({
    savedPlaces: [buildSavedPlace(place, { deletedAt: '2027-02-08T11:59:59Z' })],
  });

  expect(file.savedPlaces).toEqual([]);
});
