import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Platform, Share } from 'react-native';
import type { ShareOutcome, SharingService } from '../interfaces/SharingService';

async function shareText(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  // Android resolves with sharedAction as soon as the chooser opens.
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return action === Share.sharedAction ? 'sent' : 'cancelled';
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  // The receiving app can read the file after shareAsync resolves, so the OS is left to evict it.
  const file = new File(Paths.cache, fileName);
  file.write(json);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function createSharingService(): SharingService {
  return {
    shareText,
    shareJsonFile,
    canSendSms: SMS.isAvailableAsync,
    // An `sms:` URL is no substitute: some Android apps cut its body at an encoded ampersand.
    sendSms: async (phoneNumbers, message) =>
      (await SMS.sendSMSAsync(phoneNumbers, message)).result,
  };
}
