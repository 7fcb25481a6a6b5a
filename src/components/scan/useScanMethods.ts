import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { MIN_PHOTO_COUNT, TARGET_PHOTO_COUNT } from '@/domain/capture/photoSet';
import { useAdapters } from '@/hooks/useAdapters';
import { useIsCameraDenied } from '@/hooks/useIsCameraDenied';
import { useUnfinishedLidarScan } from '@/hooks/useLidarCheckpoint';
import { usePhoneCapabilities } from '@/hooks/usePhoneCapabilities';
import { useScanFilePicker } from '@/hooks/useScanFilePicker';
import { createId } from '@/services/ids';

/** Returns the ways in which this phone can add a scan to the draft, or replace its scan. */
export function useScanMethods(): SheetAction[] {
  const navigation = useNavigation();
  const { depthScanner, deviceSettings } = useAdapters();
  const { pickFile } = useScanFilePicker();
  const isCameraDenied = useIsCameraDenied();
  const hasUnfinishedLidarScan = useUnfinishedLidarScan() !== null;
  const hasGravitySensor = usePhoneCapabilities()?.includes('inclination') ?? true;

  const methods: SheetAction[] = [];
  if (isCameraDenied) {
    methods.push({
      title: 'Open device settings',
      subtitle: 'Allow the camera to scan',
      icon: 'cog-outline',
      onPress: deviceSettings.openSettings,
    });
  }
  if (!isCameraDenied && depthScanner.isSupported() && !hasUnfinishedLidarScan) {
    methods.push({
      title: 'Scan with LiDAR',
      subtitle: 'One slow circuit. Needs no signal',
      icon: 'cube-scan',
      onPress: () => navigation.navigate('LidarCapture'),
    });
  }
  if (!isCameraDenied && hasGravitySensor) {
    methods.push({
      title: 'Take a photo set',
      subtitle: `${MIN_PHOTO_COUNT} to ${TARGET_PHOTO_COUNT} photos round the trunk`,
      icon: 'camera-outline',
      onPress: () => navigation.navigate('PhotoCapture', { scanId: createId() }),
    });
  }
  methods.push({
    title: 'Import a scan file',
    subtitle: 'PLY, LAS, LAZ or plain text',
    icon: 'file-import-outline',
    async onPress() {
      if (await pickFile()) navigation.navigate('ScanImport');
    },
  });
  return methods;
}
