import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { TreeFields } from '@/domain/inventory/createTree';
import { formatCount } from '@/domain/numbers';
import { useAddTrees } from '@/hooks/useAddTrees';
import { useFeedback } from '@/hooks/useFeedback';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';
import { DuplicateTagError } from '@/services/storage/treeValidation';

interface ImportButtonProps {
  trees: readonly TreeFields[];
  /** Called when one of the tags has arrived from another device since the rows were checked. */
  onDuplicateTag: () => void;
}

export function ImportButton({ trees, onDuplicateTag }: ImportButtonProps): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const clearFilter = useTreeListOptions((options) => options.clearFilter);
  const { mutateAsync: addTrees, isPending } = useAddTrees();
  const countText = formatCount(trees.length, 'tree');

  function reportSuccess(): void {
    showToast(`${countText} imported`);
    clearFilter();
    if (navigation.isFocused()) navigation.goBack();
  }

  function reportFailure(error: unknown): void {
    if (error instanceof DuplicateTagError) {
      showToast('Your trees have changed. Check the rows and import again.', 'error');
      onDuplicateTag();
    } else {
      showToast('The trees could not be saved. Free some storage and try again.', 'error');
    }
  }

  return (
    <Button
      label={trees.length > 0 ? `Import ${countText}` : 'Import'}
      isDisabled={trees.length === 0}
      isLoading={isPending}
      onPress={() => addTrees(trees).then(reportSuccess, reportFailure)}
    />
  );
}
