import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestAssessment, createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { useTrees } from './useTrees';

function TagList() {
  const { data: trees } = useTrees();
  return <Text>{trees.map((tree) => tree.tag).join()}</Text>;
}

afterEach(() => onlineManager.setOnline(true));

it('shows a tree that is saved while offline', async () => {
  const { session } = await renderWithSession(<TagList />);
  onlineManager.setOnline(false);

  await act(() => session.store.saveTrees([createTestTree({ tag: 'T-007' })]));

  expect(await screen.findByText('T-007')).toBeOnTheScreen();
});

it('keeps its array while only the inputs of a draft change', async () => {
  const { session } = await renderWithSession(<TagList />, { draft: createTestAssessment() });
  const trees = session.queryClient.getQueryData(['trees']);

  session.draft.editInputs((assessment) => ({ ...assessment, heightM: 21 }));
  await act(() => session.draft.flush());

  expect(session.queryClient.getQueryData(['trees'])).toBe(trees);
});
