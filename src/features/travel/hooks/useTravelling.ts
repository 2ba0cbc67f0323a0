import { firstNameOf, type Job } from '@fluebook/contract';
import { useState } from 'react';
import {
  useDevice,
  useObserved,
  useOccupant,
  usePosition,
  useTask,
} from '../../../services/state';

export function useTravelling(job: Job) {
  const { locator, handset } = useDevice();
  const { account, work } = useOccupant();
  const { journey, sharing } = work;
  const [refused, setRefused] = useState(false);
  const url = useObserved(sharing.url);
  const sender = `${firstNameOf(account.engineer.fullName)} from ${
    account.company.name
  }`;

  return {
    ...usePosition(),
    route: useObserved(journey.route),
    state: useObserved(sharing.state),
    hasLink: url !== undefined,
    textLink: useTask(() =>
      handset.composeText(
        job.customer.phone,
        `${sender} is on the way. Follow the journey: ${url}`,
      ),
    ).run,
    stopSharing: useTask(sharing.stopSharing).run,
    startSharing: useTask(async () => {
      const allowed = await locator.askPermission();
      setRefused(!allowed);
      if (allowed) {
        await sharing.startSharing(job.id);
      }
    }).run,
    // Once the system has stopped prompting, only its settings can allow it.
    refused,
    openSettings: useTask(handset.openAppSettings).run,
  };
}
