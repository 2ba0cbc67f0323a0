import type { Customer } from '@fluebook/contract';
import type { SharingState } from '../../../services/travel/sharing.service';
import {
  ActionButton,
  ActionRow,
  Copy,
  Notice,
  Panel,
  type Action,
  type NoticeProps,
} from '../../../shared/components/ui';
import type { useTravelling } from '../hooks/useTravelling';

const unseen = (detail: string): NoticeProps => ({
  tone: 'warning',
  icon: 'map-marker-off-outline',
  title: "Customer can't see your location",
  detail,
});

const notices: Record<SharingState | 'denied', NoticeProps> = {
  live: {
    tone: 'success',
    icon: 'access-point',
    title: 'Sharing location with customer',
    detail: 'Leave Fluebook open while you drive. The screen stays on.',
  },
  no_link: {
    tone: 'neutral',
    icon: 'clock-outline',
    title: 'Link not sent yet',
    detail: "It goes as soon as the office knows you've set off.",
  },
  no_fix: unseen(
    "Waiting for a position. Check that the phone's location is on.",
  ),
  no_signal: unseen('Waiting for a connection. Sharing carries on by itself.'),
  off: unseen("You aren't sharing this journey."),
  denied: unseen("Fluebook isn't allowed to use this phone's location."),
};

export function SharingPanel({
  customer,
  travel,
}: {
  customer: Customer;
  travel: ReturnType<typeof useTravelling>;
}) {
  const { state, allowed, hasLink } = travel;
  if (state === 'off') {
    const [notice, label] =
      allowed === false
        ? [notices.denied, 'Allow location']
        : [notices.off, 'Share location'];
    return (
      <>
        <Notice {...notice} action={{ label, onPress: travel.startSharing }} />
        {travel.refused && !allowed && (
          <ActionButton
            label="Open settings"
            look="plain"
            onPress={travel.openSettings}
          />
        )}
      </>
    );
  }

  const stop: Action = {
    label: 'Stop sharing',
    look: 'outline',
    onPress: travel.stopSharing,
  };
  const text: Action = {
    label: 'Text the link',
    look: customer.email ? 'outline' : 'solid',
    onPress: travel.textLink,
  };
  return (
    <Panel>
      <Notice {...notices[state]} />
      {hasLink && (
        <Copy ink="quiet">
          {customer.email
            ? `The link goes by e-mail to ${customer.email}.`
            : 'This customer has no e-mail address, so text them the link.'}
        </Copy>
      )}
      <ActionRow actions={hasLink ? [stop, text] : [stop]} />
    </Panel>
  );
}
