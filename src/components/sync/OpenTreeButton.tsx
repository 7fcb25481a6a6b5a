import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function OpenTreeButton({ treeId }: { treeId: string }): ReactElement {
  const navigation = useNavigation();
  const openTree = (): void => navigation.navigate('TreeDetail', { treeId });
  return <Button label="Open tree" variant="outline" onPress={openTree} />;
}
