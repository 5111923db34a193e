import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/actions';
import { buildInvite, buildPlace } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';

const place = buildPlace({ name: 'Café Amêndoa' });

it.each(['/invites', '/invite/unknown'])(
  'leads to Nearby from the empty state at %s',
  async (url) => {
    const app = await renderApp({ url });

    await pressButton('Explore nearby');

    expect(app.getPathname()).toBe('/');
  },
);

it('sends an edited draft', async () => {
  const { stores } = await renderApp({ url: '/invites', invites: [buildInvite(place)] });
  await pressButton(/^Café Amêndoa/);

  await enterText('Note', 'Upstairs');
  await pressButton('Send');

  expect(stores.invites.getState().invites).toMatchObject([{ note: 'Upstairs', status: 'sent' }]);
});

it('deletes a draft', async () => {
  await renderApp({ url: '/invites', invites: [buildInvite(place)] });
  await pressButton(/^Café Amêndoa/);

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(screen.getByText('No invites yet')).toBeVisible();
});

it('cancels a sent invite', async () => {
  await renderApp({ url: '/invite/invite-1', invites: [buildInvite(place, { status: 'sent' })] });

  await pressButton('Cancel invite');
  await pressButton('Mark as cancelled');

  expect(screen.getByText('Cancelled')).toBeVisible();
});
