import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Picture } from '@/components/ui';
import { selectFamily } from '@/store/selectors';

const PICTURES = {
  fox: require('../../../assets/avatars/fox.png'),
  frog: require('../../../assets/avatars/frog.png'),
  owl: require('../../../assets/avatars/owl.png'),
  bear: require('../../../assets/avatars/bear.png'),
  cat: require('../../../assets/avatars/cat.png'),
  panda: require('../../../assets/avatars/panda.png'),
};

export const AVATAR_NAMES = Object.keys(PICTURES);

/** The parent's choice, or else a different picture for each sibling. */
export const selectAvatar = (state, childId) =>
  state.profile.avatars[childId] ??
  AVATAR_NAMES.at(selectFamily(state).children.findIndex(({ id }) => id === childId) % AVATAR_NAMES.length);

export const AvatarPicture = ({ name, size = 44 }) => (
  <Picture source={PICTURES[name]} size={size} radius={size / 2} />
);

export const Avatar = memo(function Avatar({ childId, size }) {
  return <AvatarPicture name={useSelector((state) => selectAvatar(state, childId))} size={size} />;
});
