import { Contact as DeviceContact } from 'expo-contacts';
// The class API's picker needs a permission on iOS and can open the photo picker on Android.
import * as LegacyContacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type {
  BusinessContact,
  Contact,
  ContactPickerResult,
  ContactsService,
} from '../interfaces/ContactsService';

// expo-contacts maps this value to the system's own label, which the OS translates.
const FIELD_LABEL = 'work';

function findPrimaryEntry<Entry extends { isPrimary?: boolean }>(
  entries: Entry[] = [],
): Entry | undefined {
  return entries.find((entry) => entry.isPrimary) ?? entries[0];
}

function mapContact(deviceContact: LegacyContacts.ExistingContact): Contact {
  const phone = findPrimaryEntry(deviceContact.phoneNumbers)?.number ?? null;
  const email = findPrimaryEntry(deviceContact.emails)?.email ?? null;
  const name = [deviceContact.name, deviceContact.company, phone, email].find(Boolean) ?? '';
  return { name, phone, email };
}

async function pickContact(): Promise<ContactPickerResult> {
  // The iOS picker returns the contact's fields. On Android they are queried after the pick.
  if (Platform.OS === 'android' && !(await LegacyContacts.requestPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const deviceContact = await LegacyContacts.presentContactPickerAsync();
  return deviceContact
    ? { status: 'picked', contact: mapContact(deviceContact) }
    : { status: 'cancelled' };
}

async function openContactForm(contact: BusinessContact, cancelLabel: string): Promise<void> {
  const { name, phone, website, address } = contact;
  await DeviceContact.presentCreateForm(
    {
      givenName: name,
      // Some Android contact apps ignore the prefilled name.
      company: name,
      phones: phone ? [{ label: FIELD_LABEL, number: phone }] : [],
      urlAddresses: website ? [{ label: FIELD_LABEL, url: website }] : [],
      addresses: [{ label: FIELD_LABEL, street: address }],
    },
    { cancelButtonTitle: cancelLabel },
  );
}

export function createContactsService(): ContactsService {
  return { pickContact, openContactForm };
}
