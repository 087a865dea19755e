import { router } from 'expo-router';
import { memo } from 'react';
import { Dimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Text, Touchable, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

export const PLAN_SCREENS = {
  calendar: 'calendar-outline',
  requests: 'alarm-outline',
  routines: 'repeat-outline',
};
export const OTHER_SCREENS = {
  presets: 'bookmark-outline',
  school: 'school-outline',
  health: 'medkit-outline',
};

/** A row of tiles that open `screens`, which gives each screen's icon by its name. */
export const QuickActions = memo(function QuickActions({ screens }) {
  const { t } = useText();
  const hasScreening = useSelector((state) =>
    selectFamily(state).schools.some((school) => school.healthScreeningEnabled),
  );
  const tileWidth = Dimensions.get('window').fontScale > 1.3 ? 'w-[45%]' : 'w-[30%]';
  return (
    <Wrap className="items-stretch">
      {Object.entries(screens)
        .filter(([name]) => name !== 'health' || hasScreening)
        .map(([name, icon]) => (
          <Touchable
            key={name}
            onPress={() => router.push(`/parent/${name}`)}
            className={[
              tileWidth,
              'grow items-center justify-center rounded-xl border border-gray-200 bg-white p-1',
            ]}
          >
            <Icon name={icon} ink="indigo-600" />
            <Text variant="caption" className="max-w-full text-center text-gray-700">
              {t(`today.go.${name}`)}
            </Text>
          </Touchable>
        ))}
    </Wrap>
  );
});
