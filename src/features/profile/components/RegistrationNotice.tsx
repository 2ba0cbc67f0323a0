import { dayText, registrationStanding } from '@fluebook/contract';
import { format } from 'date-fns';
import { useOccupant, useToday } from '../../../services/state';
import { Notice } from '../../../shared/components/ui';

export function RegistrationNotice() {
  const expiry = useOccupant().account.engineer.registrationExpiry;

  switch (registrationStanding(expiry, format(useToday(), 'yyyy-MM-dd'))) {
    case 'expired':
      return (
        <Notice
          tone="danger"
          title={`Your registration expired on ${dayText(expiry)}.`}
          detail="You can't issue gas safety records until the office has your new date."
        />
      );
    case 'expiring':
      return (
        <Notice
          tone="warning"
          title={`Your registration expires on ${dayText(expiry)}.`}
          detail="Renew it and tell the office, to go on issuing gas safety records."
        />
      );
    case 'current':
      return null;
  }
}
