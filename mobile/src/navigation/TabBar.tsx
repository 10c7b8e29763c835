import { MAX_MISSED_COUNT } from '@lintel/domain';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../components/common';
import { useAppSelector } from '../hooks/useStore';
import { selectMissedCount } from '../store/selectors';
import { createThemedStyles, radii, spacing } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Feed: 'video-library',
  Routines: 'schedule',
  Settings: 'settings',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const missedCount = useAppSelector(selectMissedCount);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textMuted';
        const hasBadge = name === 'Feed' && missedCount > 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isActive}
            aria-label={hasBadge ? `${name}, ${missedCount} missed` : name}
            style={styles.tab}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name, params);
            }}
          >
            <Icon name={TAB_ICONS[name as keyof TabParamList]} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
            <View
              style={[styles.underline, isActive && styles.activeUnderline]}
            />
            {hasBadge && (
              <View style={styles.badge}>
                <Text
                  variant="captionStrong"
                  color="onFill"
                  allowFontScaling={false}
                >
                  {missedCount < MAX_MISSED_COUNT
                    ? missedCount
                    : `${MAX_MISSED_COUNT - 1}+`}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm },
  underline: { width: 40, height: 3, borderRadius: radii.round },
  activeUnderline: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 16,
    marginLeft: spacing.xs,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.dangerFill,
  },
}));
