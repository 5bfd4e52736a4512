import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSimulator } from '../../dev/simulator/createSimulator';
import DateTimeField from '../../src/adapters/DateTimeField';
import MapView from '../../src/adapters/MapView';
import PlaceMap from '../../src/components/places/PlaceMap';
import { ServicesContext } from '../../src/hooks/useServices';
import { CENTER, movePoint } from './support';

const mockCamera = { animateCamera: jest.fn(), animateToRegion: jest.fn() };

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  function NativeMap({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => mockCamera);
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMap, Marker: View };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

const renderWithServices = (element, services) =>
  render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

describe('PlaceMap', () => {
  async function renderMap(hasMaps) {
    const props = {
      center: CENTER,
      radiusM: 500,
      pins: [{ id: 'r-1', label: 'Town Hall WC', ...movePoint(100) }],
      onPinPress: jest.fn(),
      onPress: jest.fn(),
    };
    await renderWithServices(<PlaceMap label="Map" {...props} />, {
      MapView,
      appInfo: { hasMaps },
    });
    await fireEvent(screen.getByLabelText('Map').children[0], 'layout', {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });
    const changeProps = changes =>
      screen.rerender(<PlaceMap {...props} {...changes} />);
    return { ...props, changeProps };
  }

  it.each([true, false])(
    'mounts the native map only with a key, and reports a pressed pin (key: %s)',
    async hasMaps => {
      const { onPinPress } = await renderMap(hasMaps);
      await fireEvent.press(screen.getByLabelText('Town Hall WC'));
      expect(onPinPress).toHaveBeenCalledWith('r-1');
      expect(screen.queryByTestId('native-map') !== null).toBe(hasMaps);
    },
  );

  it('reports a press on the map, but not one on a marker', async () => {
    const { onPress } = await renderMap(true);
    for (const action of ['press', 'marker-press']) {
      await fireEvent(screen.getByTestId('native-map'), 'press', {
        nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } },
      });
    }
    expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  });

  it('keeps the zoom for a new centre, and fits a new radius', async () => {
    const { changeProps } = await renderMap(true);
    const center = { lat: 0, lon: 180 };
    await fireEvent(screen.getByTestId('native-map'), 'mapReady');
    await changeProps({ center });
    expect(mockCamera.animateCamera).toHaveBeenLastCalledWith({
      center: { latitude: 0, longitude: 180 },
    });

    await changeProps({ center, radiusM: 1000 });
    const delta = expect.closeTo(0.018, 3);
    expect(mockCamera.animateToRegion.mock.calls).toEqual([
      [
        {
          latitude: 0,
          longitude: 180,
          latitudeDelta: delta,
          longitudeDelta: delta,
        },
      ],
    ]);
  });
});

describe('DateTimeField', () => {
  async function renderField(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    const onChange = jest.fn();
    await renderWithServices(
      <DateTimeField mode="time" label="Time" value={0} onChange={onChange} />,
      createSimulator().createServices(),
    );
    return onChange;
  }

  it('opens the system dialog on Android', async () => {
    const onChange = await renderField('android');
    await fireEvent.press(screen.getByRole('button', { name: 'Time, 01:00' }));
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    expect(options).toMatchObject({ mode: 'time', value: new Date(0) });
    options.onValueChange({}, new Date(60000));
    expect(onChange).toHaveBeenCalledWith(60000);
  });

  it('embeds the system picker on iOS', async () => {
    const onChange = await renderField('ios');
    await fireEvent(
      screen.getByLabelText('Time'),
      'valueChange',
      {},
      new Date(60000),
    );
    expect(onChange).toHaveBeenCalledWith(60000);
  });
});
