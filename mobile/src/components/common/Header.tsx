import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  /** A string, or a control such as the location switcher. */
  title: ReactNode;
  /** `tab` has a large title; `stack` has a back button. */
  variant: 'tab' | 'stack';
  action?: ReactNode;
}

export function Header({ title, variant, action }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles[variant]]}>
      {variant === 'stack' && (
        <IconButton
          icon="arrow-back"
          accessibilityLabel="Back"
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'screen' : 'section'}
            numberOfLines={1}
            style={styles.titleText}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingRight: spacing.sm,
  },
  tab: { paddingLeft: spacing.lg },
  stack: { paddingLeft: 6 },
  title: { flex: 1 },
  titleText: { marginRight: spacing.sm },
});
