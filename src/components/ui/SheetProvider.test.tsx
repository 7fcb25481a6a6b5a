import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <SheetProvider>
      <Text>Behind the sheet</Text>
      <Sheet title="Filter" isOpen={isOpen} onClose={jest.fn()} />
    </SheetProvider>
  );
}

it('hides the screen from screen readers while a sheet is open', async () => {
  await renderAsync(<ScreenWithSheet isOpen />);

  expect(screen.queryByText('Behind the sheet')).toBeNull();
});

it('exposes the screen again when the sheet closes', async () => {
  await renderAsync(<ScreenWithSheet isOpen />);

  await screen.rerenderAsync(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText('Behind the sheet')).toBeOnTheScreen();
});
