import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import type { OutgoingFile } from '@/adapters/sharing/sharingAdapter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

interface ShareFileButtonProps {
  label: string;
  file: OutgoingFile;
  opensOnMount: boolean;
}

export function ShareFileButton({ label, file, opensOnMount }: ShareFileButtonProps): ReactElement {
  const { mutate: openShareSheet, isError } = useMutation({
    mutationFn: () => file.openShareSheet(),
  });

  useEffect(() => {
    if (opensOnMount) openShareSheet();
  }, [openShareSheet, opensOnMount]);

  return (
    <>
      {isError && <Banner tone="critical" message="The share sheet did not open. Try again." />}
      <Button label={label} icon="share-variant-outline" onPress={() => openShareSheet()} />
    </>
  );
}
