import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import type { Observable } from '../../src/services/observable';
import { logins } from '../logins';
import type { OfficeAction } from '../officeDesk';
import { driveToJob } from './drive';
import { InboxList, withLinks } from './InboxList';
import { simulator } from './simulator';

const switches = [
  ['offline', 'No signal'],
  ['denyLocation', 'Deny the location permission'],
  ['denyCamera', 'Deny the camera permission'],
  ['storageFull', 'Storage is full'],
  ['samplePicture', 'The camera takes a sample picture'],
] as const;

const officeButtons: Record<OfficeAction, string> = {
  'add-job': 'Add a job',
  'cancel-job': 'Cancel the current job',
  'end-session': 'End the session',
  'age-session': 'Leave the session two days',
  deactivate: 'Deactivate',
  restore: 'Restore',
};

const useValue = <T,>({ subscribe, get }: Observable<T>) =>
  useSyncExternalStore(subscribe, get);

function Controls() {
  const conditions = useValue(simulator.conditions);
  const engineer = useValue(simulator.engineerId);
  const destination = useValue(simulator.destination);
  const handedOver = useValue(simulator.handedOver);

  async function askOffice(action: string, title: string) {
    await fetch(`/dev/${action}`, {
      method: 'POST',
      headers: { engineer: engineer ?? '' },
    });
    simulator.push.set({ title });
  }

  return (
    <>
      <h2>Test logins</h2>
      {Object.values(logins).map(({ email, note }) => (
        <p key={email}>
          <code>{email}</code> {note}
        </p>
      ))}
      <p>
        All use <code>{logins.busy.password}</code>
      </p>

      <h2>The phone</h2>
      {switches.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={conditions[name]}
            onChange={event => simulator.set({ [name]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <button disabled={!destination} onClick={driveToJob}>
        Drive to the job
      </button>
      {handedOver && <p>Opened: {withLinks(handedOver)}</p>}

      <h2>The office</h2>
      {Object.entries(officeButtons).map(([action, label]) => (
        <button
          key={action}
          disabled={!engineer}
          onClick={() => askOffice(action, label)}
        >
          {label}
        </button>
      ))}

      <h2>Inbox</h2>
      <InboxList />
    </>
  );
}

createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <Controls />,
);
