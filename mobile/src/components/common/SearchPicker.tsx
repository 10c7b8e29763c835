import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { normalizeSearchText } from '../../utils/text';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { QueuedModal } from './QueuedModal';
import { RadioRow } from './RadioRow';

export interface SearchOption {
  value: string;
  title: string;
  subtitle?: string;
  /** Matched by the search, but not displayed. */
  keywords?: string;
}

interface SearchPickerProps {
  title: string;
  options: SearchOption[];
  selectedValue?: string;
  onSelect(value: string): void;
  onClose(): void;
}

/** Matches in the title come first. Without a query, the selected option does. */
function filterOptions(
  options: SearchOption[],
  query: string,
  selectedValue?: string,
): SearchOption[] {
  const normalizedQuery = normalizeSearchText(query);
  const isPreferred = (option: SearchOption): boolean =>
    normalizedQuery
      ? normalizeSearchText(option.title).startsWith(normalizedQuery)
      : option.value === selectedValue;
  const matches = options.filter(option =>
    normalizeSearchText(Object.values(option).join(' ')).includes(
      normalizedQuery,
    ),
  );
  return [
    ...matches.filter(isPreferred),
    ...matches.filter(option => !isPreferred(option)),
  ];
}

/** A full-screen single choice from a long list. It is open while it is mounted. */
export function SearchPicker({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: SearchPickerProps): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterOptions(options, query, selectedValue),
    [options, query, selectedValue],
  );

  // A modal would cover a screen that a notification opens.
  if (!isFocused) {
    return null;
  }
  return (
    <QueuedModal accessibilityLabel={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.picker, { paddingTop: insets.top }]}
      >
        <Header
          title={title}
          variant="tab"
          action={
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          }
        />
        <View style={styles.search}>
          <Input
            icon="search"
            aria-label="Search"
            placeholder="Search"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlatList
          data={matches}
          keyExtractor={option => option.value}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={15}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          ListEmptyComponent={
            <EmptyState
              icon="search-off"
              title="No matches"
              message="Check the spelling, or try another name."
            />
          }
          renderItem={({ item }) => (
            <RadioRow
              title={item.title}
              subtitle={item.subtitle}
              selected={item.value === selectedValue}
              onPress={() => {
                onClose();
                onSelect(item.value);
              }}
            />
          )}
        />
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { flex: 1, backgroundColor: colors.background },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
