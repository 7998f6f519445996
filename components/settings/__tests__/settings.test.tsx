import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestAccount, createTestMember, type TestAccount } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';

async function openScreen(path: string): Promise<RenderedApp & { account: TestAccount }> {
  const { account } = await createTestMember();
  return { account, ...(await renderApp({ path, account })) };
}

async function press(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function confirmDeletion(password: string): Promise<void> {
  await press('button', 'Delete account');
  await fillField('Password', password);
  await press('button', 'Delete for good');
}

describe('settings', () => {
  it('switches the language at once', async () => {
    await openScreen('/settings');

    await press('button', /Language/);
    await press('radio', 'Deutsch');

    expect(await screen.findByText('Einstellungen')).toBeVisible();
  });

  it('applies the theme to the system UI', async () => {
    const { adapters } = await openScreen('/settings');

    await press('radio', 'Dark');

    await waitFor(() => expect(adapters.device.setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  it('keeps the theme and says why when the disk is full', async () => {
    const { adapters } = await openScreen('/settings');
    adapters.storage.isFull = true;

    await press('radio', 'Dark');

    expect(await screen.findByText(/Free up some storage/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });

  it('opens the configured contacts and notices', async () => {
    const { adapters } = await openScreen('/settings');

    for (const link of await screen.findAllByRole('link')) fireEvent.press(link);

    expect(jest.mocked(adapters.device.openUrl).mock.calls.flat()).toEqual([
      'mailto:office@example.org',
      'tel:+492214710100',
      'https://example.org/privacy',
      'https://example.org/imprint',
    ]);
  });
});

describe('changing the password', () => {
  it('confirms the change', async () => {
    const { account } = await openScreen('/change-password');

    await fillField('Current password', account.password);
    await fillField('New password', 'a new long password');
    await press('button', 'Change password');

    expect(await screen.findByText('Password changed')).toBeVisible();
  });

  it('reports a wrong password and stays filled', async () => {
    await openScreen('/change-password');

    await fillField('Current password', 'wrong');
    await fillField('New password', 'a new long password');
    await press('button', 'Change password');

    expect(await screen.findByText('This password is not right.')).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new long password');
  });
});

describe('changing the sign-in e-mail', () => {
  it('names the address that the link was sent to', async () => {
    const { account } = await openScreen('/change-email');

    await fillField('New e-mail', ` New-${account.email} `);
    await fillField('Current password', account.password);
    await press('button', 'Send confirmation link');

    expect(await screen.findByText(`sent to new-${account.email}`, { exact: false })).toBeVisible();
  });

  it('refuses the current address', async () => {
    const { account } = await openScreen('/change-email');

    await fillField('New e-mail', account.email);
    await press('button', 'Send confirmation link');

    expect(await screen.findByText('This is already your sign-in e-mail.')).toBeVisible();
  });
});

describe('deleting the account', () => {
  it('says what stays with the association before it asks for the password', async () => {
    await openScreen('/delete-account');

    await press('button', 'Delete account');

    expect(screen.getByText(/entries and horse records stay with the association/)).toBeVisible();
  });

  it('shows the failure when offline', async () => {
    const { account, adapters } = await openScreen('/delete-account');
    adapters.setOnline(false);

    await confirmDeletion(account.password);

    expect(await screen.findByText(/server can’t be reached/)).toBeVisible();
  });

  it('is offered to an account that has claimed no membership', async () => {
    const account = await createTestAccount();
    await renderApp({ account });

    await press('button', 'Not a member? Delete account');
    await confirmDeletion(account.password);

    expect(await screen.findByText('Your account has been deleted')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe('the root error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  it('replaces a screen that throws, and returns to the app on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { adapters } = await openScreen('/');
    const { config } = adapters;
    Object.assign(adapters, { config: null });
    await press('button', 'Settings');
    expect(await screen.findByText('Something went wrong')).toBeVisible();
    adapters.config = config;

    await press('button', 'Try again');

    expect(await screen.findByText('Clara Brandt')).toBeVisible();
  });
});
