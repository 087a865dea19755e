import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { ListRow } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { signOut, switchAccount } from '@/store/actions/session';

const WAYS_OUT = [
  { name: 'switch', icon: 'swap-horizontal-outline', tone: 'primary', action: switchAccount },
  { name: 'signOut', icon: 'log-out-outline', tone: 'danger', action: signOut },
];

export function SignOutRows() {
  const { t } = useText();
  const dispatch = useDispatch();
  const [asked, setAsked] = useState(null);
  return (
    <>
      {WAYS_OUT.map((way) => (
        <ListRow
          key={way.name}
          icon={way.icon}
          tone={way.tone}
          title={t(`account.${way.name}`)}
          onPress={() => setAsked(way)}
        />
      ))}
      {asked && (
        <SignOutDialog
          title={t(`account.${asked.name}Question`)}
          confirmTitle={t(`account.${asked.name}`)}
          onCancel={() => setAsked(null)}
          onConfirm={() => dispatch(asked.action())}
        />
      )}
    </>
  );
}
