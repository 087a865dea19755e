import { isWholeEmail } from '@school-pickup/core/rules/password';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner, Button, Card, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { askForLink } from '@/store/actions/password';
import { EmailField } from './EmailField';

export function ForgotForm({ firstEmail }) {
  const { t, explain } = useText();
  const dispatch = useDispatch();
  const [email, setEmail] = useState(firstEmail);
  const [tried, setTried] = useState(false);
  const [sentTo, setSentTo] = useState(null);
  const { run, busy, error } = useAction(async () => {
    setSentTo(null);
    await dispatch(askForLink(email));
    setSentTo(email.trim());
  });
  const noMail = error?.code === 'email_unavailable';

  function submit() {
    setTried(true);
    if (isWholeEmail(email)) run();
  }

  return (
    <Card className="gap-4 p-5">
      <Text>{t('forgot.explanation')}</Text>
      <EmailField
        value={email}
        onChangeText={setEmail}
        tried={tried}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {noMail && <Banner alert tone="warning" message={t('forgot.noMail')} />}
      {error && !noMail && (
        <Banner alert tone="danger" message={explain(error)} lines={[t('forgot.askOffice')]} />
      )}
      {sentTo && (
        <Banner
          alert
          tone="success"
          title={t('forgot.sent')}
          lines={[t('forgot.sentMessage', { email: sentTo }), t('forgot.nothingArrives')]}
        />
      )}
      <Button title={t('forgot.send')} busy={busy} onPress={submit} />
    </Card>
  );
}
