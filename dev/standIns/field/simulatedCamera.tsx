import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import type {
  CameraAdapter,
  CameraPermission,
  CameraPreviewProps,
  Photo,
} from '@/adapters/camera/cameraAdapter';
import { TreeFigure } from '@/components/illustrations/TreeFigure';
import { TrunkCloseUp } from '@dev/standIns/depthScanner/TrunkCloseUp';

import type { ConditionStore } from './fieldConditions';
import { SIMULATED_TREE, TARGETS } from './simulatedSite';

const SKY_COLOR = '#BFE0F5';
const GRASS_COLOR = '#7FB069';
const FIELD_OF_VIEW_M = 26;

/** A 48 × 64 JPEG of a brown stripe on a gradient. */
const PHOTO_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABQODxIPDRQSEBIXFRQYHjIhHhwcHj0sLiQySUBMS0dARkVQWnNiUFVtVkVGZIhlbXd7gYKBTmCNl4x9lnN+gXz/2wBDARUXFx4aHjshITt8U0ZTfHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHz/wAARCABAADADASIAAhEBAxEB/8QAGAAAAwEBAAAAAAAAAAAAAAAAAAIDBQb/xAAkEAACAQMDBAMBAAAAAAAAAAAAEQEFNLECA4EENXJzBiGCsv/EABYBAQEBAAAAAAAAAAAAAAAAAAQCA//EABwRAQEAAgIDAAAAAAAAAAAAAAARATMygQJBQv/aAAwDAQACEQMRAD8A6JgxGDNaPWD8gvdHrjMkKN3PZ/X8yWr17o9cZkhSO5bP6xIbPMrGt1LBiMGJotIwYjBkVNYlc++s0euMySpPcdrnElK199Xo9cZklS+4bXOJMM8zMa+nSMGIwZvQ6RgxGDIqayKxdafCMySpl/tc4kpV7nT4RmSVOvdvnEmX0bjV06BgxGDNaFSMGTYMiprNqtzp8IzJKn3m3ziSlTuNPhGZJ9Bd7fOJI9neOrptsGTYMug1/9k=';

async function takePhoto(): Promise<Photo> {
  const jpegBytes = Uint8Array.from(atob(PHOTO_BASE64), (character) => character.charCodeAt(0));
  return { jpegBytes, widthPx: 48, heightPx: 64 };
}

interface SimulatedCamera extends CameraAdapter {
  isPreviewMounted(): boolean;
}

/** A camera whose preview is a drawing of the simulated tree, centred on the current target. */
export function createSimulatedCamera(conditions: ConditionStore): SimulatedCamera {
  let previewCount = 0;

  function registerPreview(): () => void {
    previewCount += 1;
    return () => {
      previewCount -= 1;
    };
  }

  function CameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
    const [eastM, , upM] = useStore(conditions, ({ target }) => TARGETS[target]);
    const reportReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      reportReady();
      return registerPreview();
    }, []);

    // Only a photo set takes photos, and it is taken close to the trunk.
    if (ref) return <TrunkCloseUp />;

    const origin = [eastM - FIELD_OF_VIEW_M / 2, -upM - FIELD_OF_VIEW_M / 2];
    return (
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={[...origin, FIELD_OF_VIEW_M, FIELD_OF_VIEW_M].join(' ')}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect x={-50} y={-50} width={100} height={50} fill={SKY_COLOR} />
        <Rect x={-50} y={0} width={100} height={50} fill={GRASS_COLOR} />
        <TreeFigure
          x={0}
          groundY={0}
          height={SIMULATED_TREE.heightM}
          crownBase={SIMULATED_TREE.crownBaseM}
          crownWidth={SIMULATED_TREE.crownWidthXM}
        />
      </Svg>
    );
  }

  const getPermission = async (): Promise<CameraPermission> =>
    conditions.getState().isCameraDenied ? 'denied' : 'granted';

  return {
    getPermission,
    requestPermission: getPermission,
    CameraPreview,
    isPreviewMounted: () => previewCount > 0,
  };
}
