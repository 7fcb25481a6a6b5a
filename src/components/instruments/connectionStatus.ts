import type { Tone } from '@/constants/theme';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

export function describeConnection(state: RangeFinderState): { label: string; tone: Tone } {
  if (state.connectionStatus === 'connected') return { label: 'Connected', tone: 'stable' };
  if (state.bluetoothState === 'off') return { label: 'Bluetooth is off', tone: 'critical' };
  if (state.bluetoothState === 'denied') return { label: 'No permission', tone: 'critical' };
  if (state.connectionStatus === 'lost') return { label: 'Connection lost', tone: 'monitor' };
  return { label: 'Looking for it…', tone: 'monitor' };
}
