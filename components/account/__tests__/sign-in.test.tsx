import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAccount, createTestMember } from '@/dev/testing/fixtures';
import { renderApp } from '@/dev/testing/render-app';
import { createTestAdapters } from '@/dev/testing/test-adapters';

async function submitSignIn(email: string, password: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

describe('sign-in', () => {
  it('accepts an e-mail with surrounding spaces and capitals', async () => {
    const { account } = await createTestMember();
    await renderApp();

    await submitSignIn(` ${account.email.toUpperCase()} `, account.password);

    expect(await screen.findByText('Clara Brandt')).toBeVisible();
  });

  it('reports a wrong password and leaves the form filled', async () => {
    const { email } = await createTestAccount();
    await renderApp();

    await submitSignIn(email, 'wrong password');

    expect(await screen.findByText('E-mail or password is not right.')).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
  });

  it('reports an unreachable server', async () => {
    const adapters = createTestAdapters();
    adapters.setOnline(false);
    await renderApp({ adapters });

    await submitSignIn('clara@example.org', 'any password');

    expect(await screen.findByText(/server can’t be reached/)).toBeVisible();
  });

  it('follows a German phone language', async () => {
    const adapters = createTestAdapters();
    jest.mocked(adapters.device.getLanguageTags).mockReturnValue(['fr-FR', 'de-AT']);

    await renderApp({ adapters });

    expect(await screen.findByRole('button', { name: 'Anmelden' })).toBeVisible();
  });
});

describe('account creation', () => {
  it('reports an e-mail that already has an account', async () => {
    const { email } = await createTestAccount();
    await renderApp({ path: '/create-account' });

    fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
    fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

    expect(await screen.findByText(/already an account for this e-mail/)).toBeVisible();
  });
});

describe('password reset', () => {
  it('does not reveal that an e-mail has no account', async () => {
    await renderApp({ path: '/forgot-password?email=nobody@example.org' });

    fireEvent.press(await screen.findByRole('button', { name: 'Send reset link' }));

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });
});
