import { isWebAddress } from '@school-pickup/core/links';
import { useSelector } from 'react-redux';
import { CallButton } from '@/components/plans/CallButton';
import { Box, Button, Card, FieldLine, Icon, IconTile, Row, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { openWebsite } from '@/services/website.service';
import { selectFamily } from '@/store/selectors';
import { SchoolHours } from './SchoolHours';

const Fact = ({ icon, label, children }) => (
  <Row className="items-start border-t border-gray-100 pt-3">
    <Icon name={icon} />
    <Box className="flex-1 gap-1">
      <Text variant="caption">{label}</Text>
      {children}
    </Box>
  </Row>
);

function BusRoutes({ school: { name, busRouteUrl } }) {
  const { t } = useText();
  const opening = useAction(() => openWebsite(busRouteUrl));
  return (
    <>
      <Button
        small
        variant="outline"
        icon="open-outline"
        title={t('schoolInfo.busRoutes')}
        aria-label={`${t('schoolInfo.busRoutes')}, ${name}`}
        onPress={opening.run}
      />
      <FieldLine error={opening.error && t('schoolInfo.cannotOpen', { address: busRouteUrl })} />
    </>
  );
}

export function SchoolCard({ school }) {
  const { t, wording } = useText();
  const enrolled = useSelector(selectFamily).children.filter(({ schoolId }) => schoolId === school.id);
  const zone = useZoneNote()(school);
  return (
    <Card>
      <Row>
        <IconTile name="school-outline" tone="success" />
        <Box className="flex-1">
          <Text variant="section" heading={2}>
            {school.name}
          </Text>
          <Text variant="secondary">{wording.list(enrolled.map(({ name }) => name))}</Text>
        </Box>
      </Row>
      <CallButton school={school} variant="tinted" />
      <Fact icon="call-outline" label={t('schoolInfo.phone')}>
        <Text selectable>{school.phone || t('schoolInfo.noPhone')}</Text>
      </Fact>
      {school.address ? (
        <Fact icon="location-outline" label={t('schoolInfo.address')}>
          <Text selectable>{school.address}</Text>
        </Fact>
      ) : null}
      <Fact icon="time-outline" label={[t('schoolInfo.hours'), zone].filter(Boolean).join(' · ')}>
        <SchoolHours school={school} enrolled={enrolled} />
      </Fact>
      {isWebAddress(school.busRouteUrl) && <BusRoutes school={school} />}
    </Card>
  );
}
