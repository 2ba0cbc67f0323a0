import { firstNameOf } from '@fluebook/contract';
import type { Letter, Recipient } from '../../mail/letter';
import { trackingUrl } from './sharing';

export const trackingLinkLetter: Letter = async (
  { database, settings },
  id,
) => {
  const [journey] = await database.sql<
    Recipient & { token: string; engineerName: string }
  >(
    `select customer.full_name as name, mail_address(customer.email) as address, token,
            engineer.full_name as "engineerName"
     from tracking_session
     join engineer on engineer.id = tracking_session.engineer_id
     join job on job.id = job_id
     join customer on customer.id = customer_id
     where tracking_session.id = $1 and is_live(tracking_session) and mail_address(customer.email) is not null`,
    [id],
  );
  return (
    journey && {
      to: journey,
      subject: `Your ${settings.COMPANY_NAME} engineer is on the way`,
      paragraphs: [
        `${firstNameOf(
          journey.engineerName,
        )} has set off. Follow the journey and see when to expect them:`,
        trackingUrl(settings, journey.token),
        'The link stops working soon after they arrive.',
      ],
    }
  );
};
