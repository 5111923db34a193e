import type { Contact } from '../../../services/interfaces/ContactsService';
import { normalizePhoneNumber } from '../../../utils/phoneNumbers';

const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ENTRY_SEPARATOR = /[,;、\n]/;

interface ParsedRecipients {
  recipients: Contact[];
  /** The first entry that is neither a phone number nor an email address. */
  invalidEntry: string | undefined;
}

export function getRecipientAddress({ phone, email }: Contact): string {
  return phone ?? email ?? '';
}

/** Returns null for a contact that has neither a usable phone number nor an email address. */
export function normalizeContact(contact: Contact): Contact | null {
  const phone = normalizePhoneNumber(contact.phone ?? '');
  const emailText = contact.email?.trim().toLowerCase() ?? '';
  const email = EMAIL_ADDRESS.test(emailText) ? emailText : null;
  const address = phone ?? email;
  return address === null ? null : { name: contact.name.trim() || address, phone, email };
}

function parseEntry(entry: string): Contact | null {
  return normalizeContact({ name: '', phone: entry, email: entry });
}

export function parseRecipients(text: string): ParsedRecipients {
  const entries = text
    .normalize('NFKC')
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
  return {
    recipients: entries.flatMap((entry) => parseEntry(entry) ?? []),
    invalidEntry: entries.find((entry) => parseEntry(entry) === null),
  };
}

/** Of recipients with the same address, the first is kept. */
export function mergeRecipients(recipients: Contact[], additions: Contact[]): Contact[] {
  const allRecipients = [...recipients, ...additions];
  const addresses = allRecipients.map(getRecipientAddress);
  return allRecipients.filter(
    (recipient, index) => addresses.indexOf(getRecipientAddress(recipient)) === index,
  );
}
