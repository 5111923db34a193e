import type { ContactsService } from '../../src/services/interfaces/ContactsService';
import { SAMPLE_CONTACT } from '../sampleData';

export function createFakeBrowserContacts(): ContactsService {
  return {
    pickContact: () => Promise.resolve({ status: 'picked', contact: SAMPLE_CONTACT }),
    openContactForm(contact) {
      window.alert(`New contact\n\n${JSON.stringify(contact, null, 2)}`);
      return Promise.resolve();
    },
  };
}
