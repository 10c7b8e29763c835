import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import type { WidgetId } from '../../store/slices/preferencesSlice';
import { sizes } from '../../theme';
import { moveItem } from '../../utils/lists';
import { Icon, ReorderButtons, Sheet, SwitchRow } from '../common';

const WIDGET_NAMES: Record<WidgetId, string> = {
  mode: 'Mode',
  devices: 'Cameras',
  events: 'Latest events',
};

export function WidgetEditor({ onClose }: { onClose(): void }): ReactElement {
  const [widgets, setWidgets] = usePreference('widgets');
  const [isEmergencyButtonVisible, setIsEmergencyButtonVisible] = usePreference(
    'isEmergencyButtonVisible',
  );

  function setVisibility(id: WidgetId, visible: boolean): void {
    setWidgets(
      widgets.map(widget => (widget.id === id ? { id, visible } : widget)),
    );
  }

  return (
    <Sheet title="Edit dashboard" onClose={onClose}>
      {widgets.map(({ id, visible }, index) => (
        <View key={id} style={styles.row}>
          <ReorderButtons
            name={WIDGET_NAMES[id]}
            index={index}
            itemCount={widgets.length}
            onMove={toIndex => setWidgets(moveItem(widgets, index, toIndex))}
          />
          <View style={styles.switch}>
            <SwitchRow
              title={WIDGET_NAMES[id]}
              value={visible}
              onValueChange={value => setVisibility(id, value)}
            />
          </View>
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.pin}>
          <Icon name="push-pin" color="textMuted" />
        </View>
        <View style={styles.switch}>
          <SwitchRow
            title="Emergency button"
            subtitle="Stays at the bottom"
            value={isEmergencyButtonVisible}
            onValueChange={setIsEmergencyButtonVisible}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  pin: { width: 2 * sizes.touchTarget, alignItems: 'center' },
  switch: { flex: 1 },
});
