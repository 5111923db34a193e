import { mergeRecipients, normalizeContact, parseRecipients } from './recipients';

it('reads two numbers in one field as two recipients', () => {
  const { recipients } = parseRecipients('+1 202-555-0142, +1 202-555-0177');

  expect(recipients.map(({ phone }) => phone)).toEqual(['+12025550142', '+12025550177']);
});

it('reads an email address in any case', () => {
  expect(parseRecipients(' Guest@Mail.Example; ').recipients).toEqual([
    { name: 'guest@mail.example', phone: null, email: 'guest@mail.example' },
  ]);
});

it('reports the first entry that is neither a number nor an address', () => {
  expect(parseRecipients('202 555 0142, guest@mail').invalidEntry).toBe('guest@mail');
});

it('rejects a contact without a phone number or an email address', () => {
  expect(normalizeContact({ name: 'Guest', phone: null, email: null })).toBeNull();
});

it('does not add the same number twice', () => {
  const recipient = { name: 'Guest', phone: '2025550142', email: null };

  expect(mergeRecipients([recipient], parseRecipients('(202) 555-0142').recipients)).toEqual([
    recipient,
  ]);
});
