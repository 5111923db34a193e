import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Platform, Share } from 'react-native';
import { createSharingService } from './createSharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

describe('shareText', () => {
  it.each([
    ['sent', 'sharedAction', 'ios'],
    ['cancelled', 'dismissedAction', 'ios'],
    ['unknown', 'sharedAction', 'android'],
  ] as const)('returns %s for %s on %s', async (expectedOutcome, action, platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    const outcome = await createSharingService().shareText('Dinner at Alma');

    expect(outcome).toBe(expectedOutcome);
  });
});

describe('sendSms', () => {
  it('passes a body with ampersands to the composer unchanged', async () => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'sent' });
    const body = 'Salt & Ember #2 https://www.google.com/maps/search/?api=1&query=38.7%2C-9.1';

    await createSharingService().sendSms(['111', '222'], body);

    expect(sendSMSAsync).toHaveBeenCalledWith(['111', '222'], body);
  });

  it.each(['sent', 'cancelled', 'unknown'] as const)('returns the result %s', async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });

    const outcome = await createSharingService().sendSms(['111'], 'Dinner at Alma');

    expect(outcome).toBe(result);
  });
});

describe('shareJsonFile', () => {
  it('shares a cache file with the JSON media type', async () => {
    await createSharingService().shareJsonFile('export.json', '{}');

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'export.json').uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    const file = new File(Paths.cache, 'export.json');
    file.write('{"trips":[1,2]}');

    await createSharingService().shareJsonFile('export.json', '{"trips":[]}');

    expect(await file.text()).toBe('{"trips":[]}');
  });
});
