/* eslint-env jest */

export const PERMISSIONS = {
  IOS: { CAMERA: 'ios camera', LOCATION_WHEN_IN_USE: 'ios when in use' },
  ANDROID: {
    CAMERA: 'android camera',
    ACCESS_FINE_LOCATION: 'android fine',
    ACCESS_COARSE_LOCATION: 'android coarse',
  },
};
export const RESULTS = { GRANTED: 'granted' };
export const checkMultiple = jest.fn();
export const requestMultiple = jest.fn();

export function grantOnly(...granted) {
  const answer = async names =>
    Object.fromEntries(
      names.map(name => [name, granted.includes(name) ? 'granted' : 'blocked']),
    );
  checkMultiple.mockReset().mockImplementation(answer);
  requestMultiple.mockReset().mockImplementation(answer);
}
