import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { LidarRecorder, RecorderState } from '@/services/capture/lidarRecorder';

import { useAdapters } from './useAdapters';

/** Runs the depth sensor while mounted. Leaving the screen or the app pauses and saves the scan. */
export function useLidarSession(recorder: LidarRecorder): RecorderState {
  const navigation = useNavigation();
  const { depthScanner, haptics } = useAdapters();
  const state = useStore(recorder.state);
  const isRingComplete = state.coverage.fraction === 1;

  useEffect(() => recorder.connectScanner(depthScanner), [recorder, depthScanner]);
  useEffect(
    () => navigation.addListener('blur', () => recorder.pauseScan()),
    [navigation, recorder],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void recorder.pauseScan();
    });
    return () => subscription.remove();
  }, [recorder]);
  useEffect(() => {
    if (isRingComplete) haptics.playSuccess();
  }, [isRingComplete, haptics]);

  return state;
}
