import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { Banner, Button, Card, Field } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useText } from '@/hooks/useText';
import { setPassword } from '@/store/actions/password';
import { NewPasswordFields } from './NewPasswordFields';

function Failure({ error }) {
  const { t, explain } = useText();
  if (error.code !== 'link_invalid')
    return <Banner alert tone="danger" lines={[explain(error), !error.refused && t('password.unsure')]} />;
  const link = (title, href) => (
    <Button small variant="outline" title={title} onPress={() => router.dismissTo(href)} />
  );
  return (
    <Banner alert tone="danger" lines={[explain(error), t('setPassword.deadLink')]}>
      {link(t('auth.signIn'), '/auth/sign-in')}
      {link(t('setPassword.newLink'), '/auth/forgot-password')}
    </Banner>
  );
}

/** Asks for the code too when there is no `linkCode`. `onSet` gets the result of the setPassword action. */
export function SetPasswordForm({ linkCode, onSet }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const saving = useAction(async ({ proof, newPassword }) =>
    onSet(await dispatch(setPassword(proof, newPassword))),
  );
  const form = usePasswordForm({
    firstProof: linkCode,
    proofNeeded: t('setPassword.codeNeeded'),
    onValid: saving.run,
  });

  return (
    <Card className="gap-4 p-5">
      {!linkCode && (
        <Field
          label={t('setPassword.code')}
          icon="key-outline"
          hint={t('setPassword.codeHint')}
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('proof')}
        />
      )}
      <NewPasswordFields form={form} />
      {saving.error && <Failure error={saving.error} />}
      <Button title={t('setPassword.save')} busy={saving.busy} onPress={form.submit} />
    </Card>
  );
}
