import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { mockFitToCoordinates } from 'react-native-maps';

import { GoogleMapView } from '@/services/device/map/GoogleMapView';

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const fitToCoordinates = jest.fn();
  const createComponent = (testID) =>
    function Component({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ fitToCoordinates }));
      return createElement(View, { testID, ...props });
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Circle: createComponent('circle'),
    Polygon: createComponent('polygon'),
    Polyline: createComponent('polyline'),
    PROVIDER_GOOGLE: 'google',
    mockFitToCoordinates: fitToCoordinates,
  };
});

const NURSERY = { lat: 24.86, lng: 67.06 };
const KARSAZ = { lat: 24.88, lng: 67.09 };
const BUS = { id: 'bus', kind: 'bus', coordinates: KARSAZ, text: 'P1', textColor: '#FFFFFF' };

function createMap(props = {}) {
  return <GoogleMapView accessibilityLabel="Map" fitCoordinates={[NURSERY, KARSAZ]} {...props} />;
}

function layOutMap() {
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  layOutMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function startCameraMove({ isGesture }) {
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFitToCoordinates.mockClear();
});

describe('camera', () => {
  test('fits the coordinates without animation once the map is ready', () => {
    renderReadyMap();

    expect(mockFitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 24.86, longitude: 67.06 },
        { latitude: 24.88, longitude: 67.09 },
      ],
      expect.objectContaining({ animated: false }),
    );
  });

  test('does not fit before the map is ready', () => {
    render(createMap());

    layOutMap();

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });

  test('does not fit when the padding covers the map', () => {
    renderReadyMap({ padding: { top: 200, bottom: 400 } });

    expect(mockFitToCoordinates).not.toHaveBeenCalled();
  });

  test('does not fit again for equal coordinates', () => {
    renderReadyMap();

    screen.rerender(createMap());

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('fits again when the padding changes', () => {
    renderReadyMap();

    screen.rerender(createMap({ padding: { bottom: 200 } }));

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test('keeps following the coordinates after its own movement', () => {
    renderReadyMap();
    startCameraMove({ isGesture: false });

    screen.rerender(createMap({ fitCoordinates: [KARSAZ] }));

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test.each([
    [false, true],
    [true, false],
  ])('with isMotionReduced %s, follows with animated %s', (isMotionReduced, animated) => {
    renderReadyMap({ isMotionReduced });

    screen.rerender(createMap({ isMotionReduced, fitCoordinates: [KARSAZ] }));

    expect(mockFitToCoordinates.mock.calls[1][1]).toMatchObject({ animated });
  });

  test('stops following the coordinates after a gesture', () => {
    renderReadyMap();
    startCameraMove({ isGesture: true });

    screen.rerender(createMap({ fitCoordinates: [KARSAZ] }));

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('returns to the coordinates when fitKey changes after a gesture', () => {
    renderReadyMap();
    startCameraMove({ isGesture: true });

    screen.rerender(createMap({ fitKey: 1 }));

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test('reports the visible bounds at rest', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });
    const region = { latitude: 25, longitude: 67, latitudeDelta: 2, longitudeDelta: 4 };

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

    expect(onRegionChange).toHaveBeenCalledWith({ south: 24, west: 65, north: 26, east: 69 });
  });
});

describe('map', () => {
  test('uses Google Maps on both platforms', () => {
    renderReadyMap();

    expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  });

  test('receives no padding before it is ready', () => {
    render(createMap({ padding: { bottom: 200 } }));

    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  });

  test('receives the padding once it is ready', () => {
    renderReadyMap({ padding: { top: 20, bottom: 200 } });

    expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 20, bottom: 200 });
  });

  test('passes touches on when it is not interactive', () => {
    render(createMap({ isInteractive: false }));

    expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
  });
});

describe('overlays', () => {
  test('draws a stop as an image without view tracking', () => {
    renderReadyMap({ markers: [{ id: 'stop', kind: 'stop', coordinates: NURSERY }] });

    expect(screen.getByTestId('marker').props).toMatchObject({
      [Platform.OS === 'ios' ? 'icon' : 'image']: expect.anything(),
      tracksViewChanges: false,
    });
  });

  test('stops tracking a text marker once it is drawn', () => {
    renderReadyMap({ markers: [BUS] });

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  test('tracks a text marker again when its text changes', () => {
    renderReadyMap({ markers: [BUS] });
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(createMap({ markers: [{ ...BUS, text: 'P1 · 5 min' }] }));

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  test('reports the id of a pressed marker', () => {
    const onPress = jest.fn();
    renderReadyMap({ markers: [BUS], onPress });

    fireEvent.press(screen.getByTestId('marker'));

    expect(onPress).toHaveBeenCalledWith('bus');
  });

  test('reports the id of a pressed polygon', () => {
    const onPress = jest.fn();
    const polygon = { id: 'cell', coordinates: [NURSERY, KARSAZ], fillColor: '#0B6E75' };
    renderReadyMap({ polygons: [polygon], onPress });

    fireEvent.press(screen.getByTestId('polygon'));

    expect(screen.getByTestId('polygon')).toHaveProp('tappable', true);
    expect(onPress).toHaveBeenCalledWith('cell');
  });

  test('draws a circle with its radius in meters and a translucent fill', () => {
    renderReadyMap({ circles: [{ id: 'area', center: NURSERY, radiusM: 35, color: '#C81E78' }] });

    expect(screen.getByTestId('circle').props).toMatchObject({
      radius: 35,
      fillColor: '#C81E7824',
    });
  });

  test('draws a polyline through its coordinates', () => {
    renderReadyMap({ polylines: [{ id: 'route', coordinates: [NURSERY], color: '#C81E78' }] });

    expect(screen.getByTestId('polyline')).toHaveProp('coordinates', [
      { latitude: 24.86, longitude: 67.06 },
    ]);
  });
});
