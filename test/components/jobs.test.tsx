import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addDays, addMinutes, startOfDay } from 'date-fns';
import fc from 'fast-check';
import { RefreshControl } from 'react-native';
import App from '../../App';
import { groupJobs } from '../../src/features/jobs/jobs.utils';
import { createMemoryApi } from '../memory-api';
import { createFakeDevice } from '../support/fakeDevice';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

async function signedIn(deviceParts = {}) {
  const api = createMemoryApi();
  const engineer = api.addEngineer();
  const device = createFakeDevice();
  render(<App device={{ ...device, ...deviceParts }} settings={api.network} />);
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address'),
    engineer.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), engineer.password);
  fireEvent.press(screen.getByLabelText('Sign in'));
  await screen.findByText('No jobs assigned.');
  api.addJob(engineer);
  return device;
}

const pullToRefresh = () =>
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('pulling the list down fetches a job that the office has just booked', async () => {
  await signedIn();
  await pullToRefresh();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByLabelText(/LS8 1NT, Repair/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a crash is reported, and shows a calm screen that leads back to the jobs', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('The map broke');
  const device = await signedIn({
    JobMap() {
      throw fault;
    },
  });
  await pullToRefresh();
  fireEvent.press(screen.getByLabelText(/LS8 1NT/));

  expect(
    await screen.findByText('Your saved work is safe on this phone.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/map broke/)).toBeNull();
  expect(device.reported).toEqual([fault]);
  fireEvent.press(screen.getByLabelText('Start again'));
  expect(await screen.findByLabelText(/LS8 1NT/)).toBeOnTheScreen();
});

test('every open job is listed once and in order, under Today until tomorrow begins', () => {
  const today = startOfDay('2027-03-28T12:00:00');
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: -100, max: 100 })),
      halfHours => {
        const jobs = halfHours.map(id => ({
          id,
          closedAt: null,
          windowStart: addMinutes(today, 30 * id).toISOString(),
        }));
        const { Today, Upcoming } = groupJobs(jobs, today);
        expect([...Today, ...Upcoming].map(({ id }) => id)).toEqual(
          [...halfHours].sort((a, b) => a - b),
        );
        expect(Today).toHaveLength(
          jobs.filter(job => new Date(job.windowStart) < addDays(today, 1))
            .length,
        );
      },
    ),
    { seed: 7 },
  );
});
