import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner, Button, Card, Section, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { apiAddress } from '@/services/apiAddress.service';
import { shareInvitation } from '@/services/invitation.service';

export function Invitation() {
  const { t } = useText();
  const isSample = useSelector((state) => state.session.isSample);
  const [outcome, setOutcome] = useState(null);
  // The backend serves the browser version beside its API.
  const address = apiAddress()?.replace(/\/api$/, '');
  const text = [t('sharing.invitation'), address && t('sharing.address', { address })]
    .filter(Boolean)
    .join('\n\n');
  const sharing = useAction(async () => {
    setOutcome(null);
    setOutcome(await shareInvitation({ title: 'School Pickup', text, writeNothing: isSample }));
  });
  return (
    <Section title={t('sharing.heading')}>
      <Card>
        <Text selectable>{text}</Text>
        <Button icon="share-outline" title={t('sharing.share')} busy={sharing.busy} onPress={sharing.run} />
        {outcome === 'copied' && <Banner alert tone="success" message={t('sharing.copied')} />}
        {sharing.error && <Banner alert tone="danger" message={t('sharing.failed')} />}
      </Card>
    </Section>
  );
}
