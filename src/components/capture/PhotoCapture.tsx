import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { CameraHandle } from '@/adapters/camera/cameraAdapter';
import { useGuideAction } from '@/components/guides/useGuideAction';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { ViewerPanel } from '@/components/viewer/ViewerPanel';
import {
  getPhotoCoverage,
  getPhotoGuidance,
  MAX_PHOTO_COUNT,
  MIN_PHOTO_COUNT,
  TARGET_PHOTO_COUNT,
} from '@/domain/capture/photoSet';
import { formatCount } from '@/domain/numbers';
import { useAdapters } from '@/hooks/useAdapters';
import { useSavePendingScale } from '@/hooks/useCaptureMutations';
import { usePhoneAttitude } from '@/hooks/usePhoneAttitude';
import { useScaleDistance } from '@/hooks/useScaleDistance';
import { useScan } from '@/hooks/useScan';
import { useTakePhoto } from '@/hooks/useTakePhoto';
import { useUnits } from '@/hooks/useUnits';

import { CaptureNote } from './CaptureNote';
import { FramingGuide } from './FramingGuide';
import { GuidanceRow } from './GuidanceRow';
import { PhotoStrip } from './PhotoStrip';
import { useOpenRingRefusal } from './useOpenRingRefusal';
import { Viewfinder } from './Viewfinder';

const SCALE_NOTE =
  'No girth tape? At the first photo, take a level laser shot from the phone to the bark.';

export function PhotoCapture({ scanId }: { scanId: string }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { CameraPreview } = useAdapters().camera;
  const refuseOpenRing = useOpenRingRefusal();
  const units = useUnits();
  const guideAction = useGuideAction('scan');
  const attitude = usePhoneAttitude();
  const photos = useScan(scanId).data?.photoSet?.photos ?? [];
  const photoMutation = useTakePhoto(scanId);
  const scaleMutation = useSavePendingScale(scanId);
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);

  const photoCount = photos.length;
  const nextPhotoIndex = retakeIndex ?? photoCount;
  const canTakePhoto = isCameraReady && attitude?.isUpright && nextPhotoIndex < MAX_PHOTO_COUNT;
  const saveDistance = (lengthM: number): void =>
    scaleMutation.mutate({ kind: 'distance', lengthM });
  useScaleDistance(photoCount <= 1 ? saveDistance : null);
  useEffect(() => navigation.addListener('blur', () => setIsCameraReady(false)), [navigation]);

  function takePhoto(): void {
    if (!cameraRef.current || !attitude) return;
    photoMutation.mutate(
      { camera: cameraRef.current, photoIndex: nextPhotoIndex, gravity: attitude.gravity },
      { onSuccess: () => setRetakeIndex(null) },
    );
  }

  function finishSet(): void {
    if (photoCount >= MIN_PHOTO_COUNT) {
      navigation.navigate('PhotoScale', { scanId });
      return;
    }
    void refuseOpenRing(
      `An outline needs at least ${MIN_PHOTO_COUNT} photos, right round the trunk. You have ${photoCount}.`,
    );
  }

  const countText = formatCount(photoCount, 'photo');
  return (
    <ViewerFrame
      title="Photo set"
      subtitle={`${photoCount} saved · ${MIN_PHOTO_COUNT} to ${TARGET_PHOTO_COUNT} needed`}
      action={guideAction}
    >
      <Viewfinder>
        {isFocused && <CameraPreview ref={cameraRef} onReady={() => setIsCameraReady(true)} />}
        <FramingGuide isShaking={attitude?.isSteady === false} />
      </Viewfinder>
      <ViewerPanel
        tools={
          photoCount === 0 ? (
            <CaptureNote text={SCALE_NOTE} />
          ) : (
            <PhotoStrip photos={photos} selectedIndex={retakeIndex} onSelect={setRetakeIndex} />
          )
        }
      >
        <GuidanceRow
          ring={{
            coverage: getPhotoCoverage(photoCount, nextPhotoIndex),
            value: String(photoCount),
            label: `${countText} taken`,
          }}
          guidance={getPhotoGuidance({ photoCount, nextPhotoIndex, attitude }, units)}
        />
        <ButtonRow>
          {retakeIndex === null ? (
            <Button label="Finish set" icon="check" variant="onDark" onPress={finishSet} />
          ) : (
            <Button label="Keep it" variant="onDark" onPress={() => setRetakeIndex(null)} />
          )}
          <Button
            label={retakeIndex === null ? 'Take photo' : 'Retake'}
            icon="camera"
            variant="accent"
            isDisabled={!canTakePhoto}
            isLoading={photoMutation.isPending}
            onPress={takePhoto}
          />
        </ButtonRow>
      </ViewerPanel>
    </ViewerFrame>
  );
}
