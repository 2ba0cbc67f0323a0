import * as screen from '@sayem314/react-native-keep-awake';
import fc from 'fast-check';
import { Linking } from 'react-native';
import { handset } from '../../src/services/device/native/handset';
import { callLink, textLink } from '../../src/services/device/phoneLinks';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['+44 (0)113 496-0000', '+441134960000'],
  ['(+44) 0113 496 0000', '+441134960000'],
  ['0044 113 496 0000', '+441134960000'],
  ['441134960000', '+441134960000'],
  ['+353 (0)20 912 3456', '+353209123456'],
  ['(0113) 496.0000', '01134960000'],
  ['(0)113 496 0000', '01134960000'],
  ['0113 496 0000 ext. 12', '01134960000'],
  ['0113 496 0000 (9am to 5pm)', '01134960000'],
  ['Mob: 07700 900123 / 0113 496 0000', '07700900123'],
  ['7700900123', '07700900123'],
])('%s is dialled as %s', (typed, dialled) => {
  expect(callLink(typed)).toBe(`tel:${dialled}`);
});

test('spaces, dots and dashes never change a number', () => {
  const gap = fc.constantFrom('', ' ', '\u00a0', '-', '\u2013', '.', ' - ');
  fc.assert(
    fc.property(fc.array(gap, { minLength: 11, maxLength: 11 }), gaps => {
      const typed = [...'07700900123'].map((digit, i) => gaps[i] + digit);
      expect(callLink(typed.join(''))).toBe('tel:07700900123');
    }),
    { seed: 1 },
  );
});

test.each(['', 'ask tenant', '0113', '07700 900123 0113 496 0000'])(
  '"%s" is refused by name',
  async typed => {
    await expect(handset.call(typed)).rejects.toThrow(
      `"${typed}" isn't a phone number`,
    );
  },
);

test("a text's body stays text on both platforms", async () => {
  await handset.composeText('07700 900123', 'A & B? #1');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'sms:07700900123&body=A%20%26%20B%3F%20%231',
  );
  expect(textLink('07700 900123', 'A&B', 'android')).toBe(
    'sms:07700900123?body=A%26B',
  );
  expect(textLink('07700 900123', undefined, 'ios')).toBe('sms:07700900123');
});

test('cancelling a call is no failure, but having no dialler is', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  Linking.canOpenURL.mockResolvedValueOnce(true);
  await expect(handset.call('07700 900123')).resolves.toBeUndefined();
  Linking.canOpenURL.mockResolvedValueOnce(false);
  await expect(handset.call('07700 900123')).rejects.toThrow(
    "can't make calls",
  );
});

test('Settings failing to open says where to go', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('No activity'));
  await expect(handset.openAppSettings()).rejects.toThrow('choose Fluebook');
});

test('the screen is held awake until it is let go', () => {
  handset.keepAwake(true);
  expect(screen.activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(screen.deactivateKeepAwake).not.toHaveBeenCalled();
  handset.keepAwake(false);
  expect(screen.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
