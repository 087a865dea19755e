import { useSelector } from 'react-redux';
import { Banner, Box, EmptyState, Picture } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useText } from '@/hooks/useText';
import { canChangeIcon, setAppIcon } from '@/services/appIcon.service';
import { PictureChoice } from './PictureChoice';

const PICTURES = {
  original: require('../../../assets/icons/original.png'),
  bus: require('../../../assets/icons/bus.png'),
};

const IconPicture = ({ name }) => (
  <Box className="p-2">
    <Picture source={PICTURES[name]} size={80} radius={18} />
  </Box>
);

export function IconChoice() {
  const { t } = useText();
  const [{ icon }, change] = useSettings();
  const isSample = useSelector((state) => state.session.isSample);
  const choosing = useAction(async (chosen) => {
    if (!isSample) await setAppIcon(chosen);
    change({ icon: chosen });
  });
  if (!canChangeIcon) {
    return (
      <EmptyState
        icon="color-palette-outline"
        title={t('settings.unavailable')}
        message={t('appIcon.unavailable')}
      />
    );
  }
  return (
    <>
      {isSample && <Banner message={t('appIcon.sample')} />}
      <PictureChoice
        label={t('appIcon.title')}
        choices={Object.keys(PICTURES).map((name) => ({
          value: name,
          title: t(`appIcon.name.${name}`),
          picture: <IconPicture name={name} />,
        }))}
        value={icon}
        onChange={choosing.run}
      />
      {choosing.error && (
        <Banner
          alert
          tone="danger"
          message={t(choosing.error.code === 'reopen_first' ? 'appIcon.reopenFirst' : 'appIcon.failed')}
        />
      )}
    </>
  );
}
