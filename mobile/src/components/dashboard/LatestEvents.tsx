import { DASHBOARD_EVENT_COUNT } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { sizes } from '../../theme';
import { Card, Pill, Row, Section, Touchable } from '../common';
import { LatestEventCard } from './LatestEventCard';

/** The newest events of one location, or of all when `locationId` is undefined. */
export function LatestEvents({
  locationId,
}: {
  locationId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const allEvents =
    useAppSelector(state => state.dashboard.data?.latestEvents) ?? [];
  const events = allEvents
    .filter(event => !locationId || event.locationId === locationId)
    .slice(0, DASHBOARD_EVENT_COUNT);

  return (
    <Section
      title="Latest events"
      action={
        events.length > 0 && (
          <Touchable
            aria-label="See all events"
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Feed',
                params: { location: locationId },
              })
            }
            style={styles.link}
          >
            <Pill label="See all" tint="blue" />
          </Touchable>
        )
      }
    >
      {events.map(event => (
        <LatestEventCard
          key={event.id}
          event={event}
          showsLocation={!locationId}
        />
      ))}
      {events.length === 0 && (
        <Card variant="rows">
          <Row
            icon="video-library"
            tint="gray"
            title="No events yet"
            subtitle="What your cameras see while armed appears here."
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
