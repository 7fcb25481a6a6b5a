import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExportRun } from '@/components/export/ExportRun';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { describeScope, type ExportRequest } from '@/domain/export/exportScope';

export function ExportProgressScreen({ route }: StaticScreenProps<ExportRequest>): ReactElement {
  const navigation = useNavigation();
  const subtitle = describeScope(route.params.scope);
  return (
    <ExportRun
      header={<ScreenHeader title="Export" subtitle={subtitle} variant="rounded" />}
      request={route.params}
      onClose={navigation.goBack}
    />
  );
}
