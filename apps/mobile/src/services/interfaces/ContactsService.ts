export interface Contact {
  name: string;
  phone: string | null;
  email: string | null;
}

export type ContactPickerResult =
  { status: 'picked'; contact: Contact } | { status: 'cancelled' } | { status: 'denied' };

export interface BusinessContact {
  name: string;
  phone: string | null;
  website: string | null;
  address: string;
}

export interface ContactsService {
  pickContact: () => Promise<ContactPickerResult>;
  /** Opens the system's new-contact form. iOS shows `cancelLabel` on its cancel button. */
  openContactForm: (contact: BusinessContact, cancelLabel: string) => Promise<void>;
}
