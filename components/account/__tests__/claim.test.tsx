import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAccount, createUnclaimedMember } from '@/dev/testing/fixtures';
import { renderApp } from '@/dev/testing/render-app';

async function submitClaim(memberNo: string, [day, month, year]: string[]): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Member number'), memberNo);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
  fireEvent.press(screen.getByRole('button', { name: 'Link my membership' }));
}

describe('claim', () => {
  it('matches a member number that is typed with spaces', async () => {
    const { memberNo } = await createUnclaimedMember({ birthDate: '1990-04-02' });
    await renderApp({ account: await createTestAccount() });

    await submitClaim(`${memberNo.slice(0, 3)} ${memberNo.slice(3)}`, ['2', '4', '1990']);

    expect(await screen.findByText('Clara Brandt')).toBeVisible();
  });

  it('points to the office when the data matches no member', async () => {
    const { memberNo } = await createUnclaimedMember();
    await renderApp({ account: await createTestAccount() });

    await submitClaim(memberNo, ['1', '1', '1970']);

    expect(await screen.findByText(/contact the office at office@example.org/)).toBeVisible();
  });

  it('refuses 31 February without using a claim attempt', async () => {
    const { services } = await renderApp({ account: await createTestAccount() });
    const claimMembership = jest.spyOn(services.session, 'claimMembership');

    await submitClaim('104382', ['31', '2', '1990']);

    expect(await screen.findByText(/This date doesn’t exist/)).toBeVisible();
    expect(claimMembership).not.toHaveBeenCalled();
  });

  it('offers to sign out', async () => {
    await renderApp({ account: await createTestAccount() });

    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
