import { fireEvent, screen } from '@testing-library/react-native';

import { AuthContext } from '@/hooks/useAuth';
import { AuthService } from '@/services/session/authService';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createTestEnvironment, createTestSession } from '@/testing/testSession';

import { SignOutRow } from './SignOutRow';

it('says that work is unsynced before signing out', async () => {
  const session = await createTestSession();
  await session.store.saveTrees([createTestTree()]);
  await renderWithSession(
    <AuthContext value={new AuthService(createTestEnvironment())}>
      <SignOutRow />
    </AuthContext>,
    { session },
  );

  // `pressButton` would wait for the dialog's answer.
  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Sign out with 1 change not synced?')).toBeOnTheScreen();
});
