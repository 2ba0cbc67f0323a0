import { dayText } from '@fluebook/contract';
import { View } from 'react-native';
import { Page } from '../../../shared/components/layout';
import {
  ActionButton,
  Copy,
  Emblem,
  Fact,
  Panel,
  PanelLink,
  Prompt,
  Tag,
} from '../../../shared/components/ui';
import { counted, waitingText } from '../../../shared/utils/text.utils';
import { SyncBanner } from '../../sync';
import { DeletionRequest } from '../components/DeletionRequest';
import { RegistrationNotice } from '../components/RegistrationNotice';
import { useProfile } from '../hooks/useProfile';

export function ProfileScreen() {
  const {
    engineer,
    company,
    unsent,
    listed,
    openQueue,
    askToSignOut,
    warning,
  } = useProfile();
  const backlog = listed
    ? counted(listed, 'unsent change', 'unsent changes')
    : 'Nothing to send';

  return (
    <Page title="Profile" tab banner={<SyncBanner />}>
      <RegistrationNotice />
      <Panel>
        <Emblem name="account-hard-hat-outline" tone="brand" />
        <View>
          <Copy kind="title" centred>
            {engineer.fullName}
          </Copy>
          <Copy ink="quiet" centred>
            {company.name}
          </Copy>
        </View>
        <Fact label="Company ID">{company.id}</Fact>
        <Fact label="Registration number">{engineer.registrationNumber}</Fact>
        <Fact label="Registration expiry">
          {dayText(engineer.registrationExpiry)}
        </Fact>
      </Panel>
      <PanelLink
        label={`Sync queue, ${backlog}`}
        onPress={openQueue}
        aside={
          <Tag tone={listed ? 'warning' : 'success'} label={String(listed)} />
        }
      >
        <Copy kind="heading">Sync queue</Copy>
        <Copy ink="quiet">{backlog}</Copy>
      </PanelLink>
      <ActionButton
        label="Sign out"
        icon="logout"
        look="outline"
        onPress={askToSignOut}
      />
      <DeletionRequest />
      {warning && (
        <Prompt
          icon="cloud-upload-outline"
          tone="warning"
          title="Sign out?"
          message={`${waitingText(
            unsent,
          )} Unsent work stays on this phone, and goes when you next sign in here.`}
          confirm={{ label: 'Sign out', onPress: warning.confirm }}
          onClose={warning.cancel}
        />
      )}
    </Page>
  );
}
