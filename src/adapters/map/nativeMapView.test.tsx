import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import LibraryMapView, { Marker } from 'react-native-maps';

import type { MapMarker, MapViewHandle, MapViewProps } from './mapAdapter';
import { nativeMap } from './nativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render = () => this.props.children;
  }
  return { __esModule: true, default: MapView, Marker: () => null };
});

const REGION = { lat: 52, lon: -1, latSpanDeg: 0.2, lonSpanDeg: 0.4 };
const NATIVE_REGION = { latitude: 52, longitude: -1, latitudeDelta: 0.2, longitudeDelta: 0.4 };

beforeEach(() => jest.clearAllMocks());

function createMarker(key: string): MapMarker {
  const layout = { width: 48, height: 50, anchorY: 1 };
  return { ...layout, key, position: REGION, accessibilityLabel: key, content: null };
}

function renderMap(props: Partial<MapViewProps>) {
  const MapView = nativeMap.MapView!;
  render(
    <MapView
      initialRegion={REGION}
      markers={[]}
      isSatellite={false}
      showsUserLocation={false}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(LibraryMapView);
}

it('defers a move until the map is ready', () => {
  const ref = createRef<MapViewHandle>();
  const map = renderMap({ ref });

  act(() => ref.current?.showRegion(REGION));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');
  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

it('reports a positive span across the antimeridian', () => {
  const onRegionChange = jest.fn();
  const map = renderMap({ onRegionChange });

  fireEvent(map, 'regionChangeComplete', {
    ...NATIVE_REGION,
    longitude: 180,
    longitudeDelta: -358,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lon: 180, lonSpanDeg: 2 });
});

it('reports the position of a press on the map', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'press', { nativeEvent: { coordinate: NATIVE_REGION } });

  expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: -1 });
});

it('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  const nativeEvent = { action: 'marker-press', coordinate: NATIVE_REGION };

  fireEvent(renderMap({ onPress }), 'press', { nativeEvent });

  expect(onPress).not.toHaveBeenCalled();
});

it("puts a pin's tip on its position in both Google Maps and Apple Maps", () => {
  renderMap({ markers: [createMarker('pin')] });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -25 },
  });
});

it('mounts markers in the order of their keys', () => {
  renderMap({ markers: ['b', 'c', 'a'].map(createMarker) });

  const labels = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['a', 'b', 'c']);
});
