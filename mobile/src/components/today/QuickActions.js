import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { IconTile, Section, Text, Touchable, Wrap } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { selectFamily } from '@/store/selectors';

const ACTIONS = [
  { name: 'calendar', icon: 'calendar-outline', tone: 'primary' },
  { name: 'requests', icon: 'alarm-outline', tone: 'warning' },
  { name: 'routines', icon: 'repeat-outline', tone: 'success' },
  { name: 'presets', icon: 'bookmark-outline', tone: 'primary' },
  { name: 'school', icon: 'school-outline', tone: 'success' },
  { name: 'health', icon: 'medkit-outline', tone: 'danger' },
];

export function QuickActions() {
  const { t } = useText();
  const screens = useSelector((state) =>
    selectFamily(state).schools.some((school) => school.healthScreeningEnabled),
  );
  const tileWidth = Dimensions.get('window').fontScale > 1.3 ? 'w-[45%]' : 'w-[30%]';
  return (
    <Section title={t('today.quickActions')}>
      <Wrap className="items-stretch">
        {ACTIONS.filter(({ name }) => name !== 'health' || screens).map(({ name, icon, tone }) => (
          <Touchable
            key={name}
            onPress={() => router.push(`/parent/${name}`)}
            className={[
              tileWidth,
              'grow items-center gap-2 rounded-2xl border border-gray-200 bg-white px-1 py-3',
            ]}
          >
            <IconTile name={icon} tone={tone} />
            <Text variant="caption" className="max-w-full text-center text-gray-700">
              {t(`today.go.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Wrap>
    </Section>
  );
}
