import { renderHook } from '@testing-library/react-native';

import { createTestAdapters } from '@/testing/testAdapters';

import { AdaptersContext } from './useAdapters';
import { useOutgoingFileCleanup } from './useOutgoingFileCleanup';

it.each([
  { hasSession: true, expectedFileCount: 1 },
  { hasSession: false, expectedFileCount: 0 },
])(
  'leaves $expectedFileCount exports when hasSession is $hasSession',
  ({ hasSession, expectedFileCount }) => {
    const adapters = createTestAdapters();
    const { rerender } = renderHook(useOutgoingFileCleanup, {
      initialProps: true,
      wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
    });
    adapters.sharing.createFile('export.zip', 'application/zip');

    rerender(hasSession);

    expect(adapters.sharing.files.size).toBe(expectedFileCount);
  },
);
