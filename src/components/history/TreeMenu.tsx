import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Tree } from '@/domain/records';
import { useDeleteTree } from '@/hooks/useDeleteTree';
import { useFeedback } from '@/hooks/useFeedback';

interface TreeMenuProps {
  tree: Tree;
  isOpen: boolean;
  onClose: () => void;
}

export function TreeMenu({ tree, isOpen, onClose }: TreeMenuProps): ReactElement {
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const deletion = useDeleteTree();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${tree.tag}?`,
      message:
        'Its assessments, scans and photos go with it, on every device. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    try {
      await deletion.mutateAsync(tree.id);
      showToast(`${tree.tag} deleted`);
    } catch {
      showToast(`${tree.tag} could not be deleted`, 'error');
    }
  }

  return (
    <ActionSheet
      title={tree.tag}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          title: 'Edit tree',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('TreeForm', { treeId: tree.id }),
        },
        {
          title: 'Export this tree',
          icon: 'file-export-outline',
          onPress: () =>
            navigation.navigate('ExportProgress', {
              scope: { kind: 'tree', treeId: tree.id, tag: tree.tag },
              includesImages: true,
            }),
        },
        {
          title: 'Delete tree',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
