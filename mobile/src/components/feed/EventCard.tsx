import type { CameraEvent } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { getEventTitle } from '../../utils/feed/eventText';
import { Icon, Pill, Text, Touchable } from '../common';
import { LabelPills } from './LabelPills';

const UNREVIEWED_BORDER_WIDTH = 4;

interface EventCardProps {
  event: CameraEvent;
  /** The line below the title. */
  details: string;
  thumbnail: ReactElement;
}

export function EventCard({
  event,
  details,
  thumbnail,
}: EventCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = getEventTitle(event);
  const reviewState = event.missed ? 'missed' : 'not reviewed';

  return (
    <Touchable
      aria-label={[title, details, !event.reviewed && reviewState]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.card, !event.reviewed && styles.unreviewed]}
    >
      <View style={styles.thumbnail}>{thumbnail}</View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
        <View style={styles.pills}>
          <LabelPills labels={event.labels} />
          {event.missed && <Pill label="Missed" tint="red" />}
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  unreviewed: {
    paddingLeft: spacing.md - UNREVIEWED_BORDER_WIDTH,
    borderLeftWidth: UNREVIEWED_BORDER_WIDTH,
    borderLeftColor: colors.primary,
  },
  thumbnail: {
    width: '32%',
    maxWidth: 160,
    marginRight: spacing.md,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
}));
