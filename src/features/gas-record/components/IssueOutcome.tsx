import { dayText, type Certificate, type GasRecord } from '@fluebook/contract';
import { useNavigation } from '@react-navigation/native';
import { recordText } from '../../../services/drafts/readable';
import { useOnline } from '../../../services/state';
import { Page } from '../../../shared/components/layout';
import {
  Copy,
  Emblem,
  Fact,
  Notice,
  Panel,
  type NoticeProps,
} from '../../../shared/components/ui';
import { useShareCertificate } from '../../certificates';
import { RegistrationNotice } from '../../profile';
import { SyncBanner } from '../../sync';

const waits = {
  offline: {
    tone: 'warning',
    icon: 'cloud-upload-outline',
    title: 'Will issue when online',
    detail:
      'It is safe on this phone, and goes to be issued as soon as there is signal.',
  },
  online: {
    tone: 'brand',
    icon: 'progress-upload',
    title: 'Issuing…',
    detail: 'You can leave this screen. It carries on by itself.',
  },
  stuck: {
    tone: 'danger',
    title: "This record hasn't been issued yet.",
    detail:
      'Something that it needs could not be sent. Retry it from the sync queue.',
  },
} satisfies Record<string, NoticeProps>;

export function AwaitingIssue({
  record,
  stuck,
}: {
  record: GasRecord | null;
  stuck: boolean;
}) {
  const wait = useOnline() ? waits.online : waits.offline;
  return (
    <Page title="Gas safety record" banner={<SyncBanner />}>
      <Notice {...(stuck ? waits.stuck : wait)} />
      <RegistrationNotice />
      {record && (
        <Panel>
          <Copy selectable>{recordText(record)}</Copy>
        </Panel>
      )}
    </Page>
  );
}

export function Issued({ certificate }: { certificate: Certificate }) {
  const navigation = useNavigation();
  const share = useShareCertificate(certificate);
  const { serial, address, nextDue, nextCheckBy, customerEmail } = certificate;
  const actions = [
    {
      label: 'Open the PDF',
      onPress: () => navigation.navigate('Certificate', { certificate }),
    },
    {
      label: 'Back to Jobs',
      onPress: () => navigation.navigate('Tabs', undefined, { pop: true }),
    },
  ];

  return (
    <Page title="Gas safety record" banner={<SyncBanner />} actions={actions}>
      <Panel>
        <Emblem name="check-decagram-outline" tone="success" />
        <Copy role="heading" kind="title" centred>
          Record issued
        </Copy>
        <Fact label="Serial number">{serial}</Fact>
        <Fact label="Address">{address}</Fact>
        <Fact label="Next due">{dayText(nextDue)}</Fact>
        {nextCheckBy ? (
          <Fact label="Next check needed by">{dayText(nextCheckBy)}</Fact>
        ) : null}
      </Panel>
      {customerEmail ? (
        <Notice
          tone="brand"
          icon="email-outline"
          title={`The PDF goes by e-mail to ${customerEmail}.`}
        />
      ) : (
        <Notice
          tone="warning"
          icon="email-off-outline"
          title="This customer has no e-mail address."
          detail="Send them the PDF some other way."
          action={{
            label: 'Share the PDF',
            busy: share.busy,
            onPress: share.run,
          }}
        />
      )}
    </Page>
  );
}
