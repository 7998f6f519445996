import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAccount, createTestMember } from '@/dev/testing/fixtures';
import { renderApp } from '@/dev/testing/render-app';

describe('route guards', () => {
  it.each(['/', '/claim'])('sends a signed-out visitor from %s to sign-in', async (path) => {
    await renderApp({ path });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it.each(['/', '/sign-in'])('sends an unclaimed account from %s to the claim', async (path) => {
    await renderApp({ path, account: await createTestAccount() });

    expect(await screen.findByText('What is your member number?')).toBeVisible();
  });

  it.each(['/sign-in', '/claim'])('sends a member from %s to the profile', async (path) => {
    await renderApp({ path, account: (await createTestMember()).account });

    expect(await screen.findByText('Clara Brandt')).toBeVisible();
  });

  it('leads from an unknown route to the start', async () => {
    await renderApp({ path: '/no/such/route' });

    fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
