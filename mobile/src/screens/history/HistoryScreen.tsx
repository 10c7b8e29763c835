import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  FormError,
  QueryContent,
  Screen,
} from '../../components/common';
import { HistoryDayCard } from '../../components/history/HistoryDayCard';
import { LocationGate } from '../../components/locations/LocationGate';
import { useHistory } from '../../hooks/history/useHistory';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';

const TITLE = 'History';

function HistoryList({ locationId }: { locationId: string }): ReactElement {
  const history = useHistory(locationId);
  const { error, isFetching, hasNextPage } = history;

  const footer = (
    <View style={styles.footer}>
      <FormError message={error ? getErrorMessage(error) : undefined} />
      <Button
        label="Show older"
        variant="secondary"
        loading={isFetching}
        onPress={history.fetchNextPage}
      />
    </View>
  );

  return (
    <FlatList
      // No row takes focus, so the list itself must, for scrolling with a keyboard.
      tabIndex={0}
      data={history.data}
      keyExtractor={day => String(day.dayStartMs)}
      renderItem={({ item: day }) => <HistoryDayCard {...day} />}
      contentContainerStyle={styles.content}
      ListFooterComponent={hasNextPage ? footer : null}
      ListEmptyComponent={
        <QueryContent query={history}>
          {() => (
            <EmptyState
              icon="history"
              title="Nothing has changed yet"
              message="Mode changes, new members and deletions are listed here."
            />
          )}
        </QueryContent>
      }
    />
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  return (
    <LocationGate locationId={route.params.locationId} title={TITLE}>
      {location => (
        <Screen title={TITLE} layout="fill">
          <HistoryList locationId={location.id} />
        </Screen>
      )}
    </LocationGate>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.md },
});
