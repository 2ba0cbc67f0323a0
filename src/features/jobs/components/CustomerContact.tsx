import type { Customer } from '@fluebook/contract';
import { useDevice, useTask } from '../../../services/state';
import { Beside } from '../../../shared/components/layout';
import { Copy, GlyphButton, Panel } from '../../../shared/components/ui';

export function CustomerContact({
  customer: { fullName, phone },
}: {
  customer: Customer;
}) {
  const { handset } = useDevice();
  const call = useTask(() => handset.call(phone));
  const message = useTask(() => handset.composeText(phone));

  return (
    <Panel>
      <Beside
        after={
          <>
            <GlyphButton
              label="Call"
              icon="phone-outline"
              tinted
              onPress={call.run}
            />
            <GlyphButton
              label="Message"
              icon="message-text-outline"
              tinted
              onPress={message.run}
            />
          </>
        }
      >
        <Copy kind="strong">{fullName}</Copy>
        <Copy ink="quiet" selectable>
          {phone}
        </Copy>
      </Beside>
    </Panel>
  );
}
