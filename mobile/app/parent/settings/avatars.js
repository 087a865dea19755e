import { useSelector } from 'react-redux';
import { FamilyGate } from '@/components/plans/FamilyGate';
import { AvatarChoice } from '@/components/settings/AvatarChoice';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

export default function Avatars() {
  const { t } = useText();
  const { children } = useSelector(selectFamily);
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
