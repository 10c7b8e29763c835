import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common';
import { CallEmergencyButton } from '../../components/emergency/CallEmergencyButton';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useAppDispatch } from '../../hooks/useStore';
import { dashboardDiscarded } from '../../store/slices/dashboardSlice';
import { createThemedStyles, spacing } from '../../theme';

export function CrashScreen({
  onRestart,
}: {
  onRestart(): void;
}): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const refreshAll = useRefreshAll();

  function restartApp(): void {
    // Persisted data that caused the error would cause it again at every launch.
    dispatch(dashboardDiscarded());
    refreshAll();
    onRestart();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="error-outline"
          title="The app ran into a problem"
          message="This does not change your modes or stop your cameras."
          action={{ label: 'Start again', onPress: restartApp }}
        />
      </ScrollView>
      <CallEmergencyButton />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
