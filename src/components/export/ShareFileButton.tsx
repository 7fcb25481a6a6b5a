import { useEffect, useState, type ReactElement } from 'react';

import type { OutgoingFile } from '@/adapters/sharing/sharingAdapter';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

interface ShareFileButtonProps {
  label: string;
  file: OutgoingFile;
  opensOnMount: boolean;
}

export function ShareFileButton({ label, file, opensOnMount }: ShareFileButtonProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (opensOnMount) file.openShareSheet().catch(() => setHasFailed(true));
  }, [file, opensOnMount]);

  function openShareSheet(): void {
    setHasFailed(false);
    file.openShareSheet().catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <Banner tone="critical" message="The share sheet did not open. Try again." />}
      <Button label={label} icon="share-variant-outline" onPress={openShareSheet} />
    </>
  );
}
