import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { AvatarChoice } from '@/components/settings/AvatarChoice';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useFirstThenAll } from '@/hooks/useFirstThenAll';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

const ABOVE_THE_FOLD = 4;

export default function Avatars() {
  const { t } = useText();
  const children = useFirstThenAll(useSelector(selectFamily).children, ABOVE_THE_FOLD);
  return (
    <SettingsScreen title={t('avatars.title')}>
      <FamilyGate>
        {children.map((child) => (
          <AvatarChoice key={child.id} child={child} />
        ))}
      </FamilyGate>
    </SettingsScreen>
  );
}
