import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { JobMap } from '../../src/services/device/native/JobMap';
import { regionAround } from '../../src/services/device/native/mapRegion';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const home = { lat: 54, lng: -1 };
const van = { lat: 53, lng: -2 };

test("a job is one pin on Google's map, with no link out to directions", () => {
  render(<JobMap label="Map of the job" destination={home} />);

  expect(screen.getByLabelText('Map of the job')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
    initialRegion: { latitude: 54, longitude: -1, latitudeDelta: 0.005 },
  });
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(1);
});

test('a journey adds the van and the route, and is framed once the map is ready', () => {
  const animateToRegion = jest.fn();
  render(
    <JobMap
      label="Route"
      destination={home}
      position={van}
      route={[van, home]}
    />,
    { createNodeMock: () => ({ animateToRegion }) },
  );
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(2);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toHaveLength(2);
  expect(animateToRegion).not.toHaveBeenCalled();

  act(screen.UNSAFE_getByType('MapView').props.onMapReady);
  screen.rerender(<JobMap label="Route" destination={home} position={home} />);
  expect(animateToRegion.mock.calls).toMatchObject([
    [{ latitude: 53.5, longitude: -1.5 }],
    [{ latitude: 54, longitude: -1 }],
  ]);
});

test('every point is inside the frame', () => {
  const point = fc.record({
    lat: fc.double({ min: 49, max: 61, noNaN: true }),
    lng: fc.double({ min: -9, max: 2, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points => {
      const region = regionAround(points);
      for (const { lat, lng } of points) {
        expect(2 * Math.abs(lat - region.latitude)).toBeLessThan(
          region.latitudeDelta,
        );
        expect(2 * Math.abs(lng - region.longitude)).toBeLessThan(
          region.longitudeDelta,
        );
      }
    }),
    { seed: 1 },
  );
});
