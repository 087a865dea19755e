import { useDispatch, useSelector } from 'react-redux';
import { AVATAR_NAMES, AvatarPicture, selectAvatar } from '@/components/plans/Avatar';
import { Card, Section } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { avatarChosen } from '@/store/slices/profileSlice';
import { PictureChoice } from './PictureChoice';

export function AvatarChoice({ child }) {
  const { t } = useText();
  const dispatch = useDispatch();
  return (
    <Section title={child.name}>
      <Card className="p-3">
        <PictureChoice
          label={t('avatars.forChild', { name: child.name })}
          choices={AVATAR_NAMES.map((name) => ({
            value: name,
            title: t(`avatars.name.${name}`),
            picture: <AvatarPicture name={name} />,
          }))}
          value={useSelector((state) => selectAvatar(state, child.id))}
          onChange={(avatar) => dispatch(avatarChosen({ childId: child.id, avatar }))}
        />
      </Card>
    </Section>
  );
}
