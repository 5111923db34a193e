import { PermissionStatus } from 'expo';
import { Contact } from 'expo-contacts';
import * as LegacyContacts from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { createContactsService } from './createContactsService';

jest.mock('expo-contacts', () => ({ Contact: { presentCreateForm: jest.fn() } }));
jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const { presentContactPickerAsync, requestPermissionsAsync } = jest.mocked(LegacyContacts);
const presentCreateForm = jest.spyOn(Contact, 'presentCreateForm');

function mockPermission(status: PermissionStatus): void {
  const granted = status === PermissionStatus.GRANTED;
  requestPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain: true,
    expires: 'never',
  });
}

describe('pickContact', () => {
  beforeEach(() => {
    mockPermission(PermissionStatus.GRANTED);
  });

  it.each<[string, Partial<LegacyContacts.ExistingContact>, object]>([
    [
      'null for a missing phone and email',
      { name: 'Ana' },
      { name: 'Ana', phone: null, email: null },
    ],
    [
      'the first phone number',
      {
        phoneNumbers: [
          { label: 'home', number: '111' },
          { label: 'work', number: '222' },
        ],
      },
      { phone: '111' },
    ],
    [
      'the primary phone number',
      {
        phoneNumbers: [
          { label: 'home', number: '111' },
          { label: 'work', number: '222', isPrimary: true },
        ],
      },
      { phone: '222' },
    ],
    [
      'the email as the name of an unnamed contact',
      { name: undefined, emails: [{ label: 'home', email: 'ana@example.com' }] },
      { name: 'ana@example.com', email: 'ana@example.com' },
    ],
  ])('returns %s', async (_description, fields, expectedContact) => {
    presentContactPickerAsync.mockResolvedValue({
      id: '1',
      contactType: 'person',
      name: 'Ana',
      ...fields,
    });

    const result = await createContactsService().pickContact();

    expect(result).toMatchObject({ status: 'picked', contact: expectedContact });
  });

  it('returns cancelled when the picker is dismissed', async () => {
    presentContactPickerAsync.mockResolvedValue(null);

    const result = await createContactsService().pickContact();

    expect(result).toEqual({ status: 'cancelled' });
  });

  it('returns denied instead of opening the picker without permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockPermission(PermissionStatus.DENIED);

    const result = await createContactsService().pickContact();

    expect(result).toEqual({ status: 'denied' });
    expect(presentContactPickerAsync).not.toHaveBeenCalled();
  });

  it('requests no permission on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createContactsService().pickContact();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('openContactForm', () => {
  const contact = {
    name: 'Alma',
    phone: '+351 21 000 0000',
    website: 'https://alma.example.com',
    address: 'Rua Anchieta 15',
  };

  it('prefills the name, phone, website and address', async () => {
    await createContactsService().openContactForm(contact, 'Cancelar');

    expect(presentCreateForm).toHaveBeenCalledWith(
      {
        givenName: 'Alma',
        company: 'Alma',
        phones: [{ label: 'work', number: '+351 21 000 0000' }],
        urlAddresses: [{ label: 'work', url: 'https://alma.example.com' }],
        addresses: [{ label: 'work', street: 'Rua Anchieta 15' }],
      },
      { cancelButtonTitle: 'Cancelar' },
    );
  });

  it('omits a missing phone and website', async () => {
    await createContactsService().openContactForm(
      { ...contact, phone: null, website: null },
      'Cancel',
    );

    expect(presentCreateForm.mock.lastCall?.[0]).toMatchObject({ phones: [], urlAddresses: [] });
  });
});
