import { type CaseSummary, getCaseTitle } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocation } from '../../hooks/useLocations';
import { radii, spacing, useTheme } from '../../theme';
import { CASE_HEADLINES } from '../../utils/emergency/caseHeadline';
import { joinDetails } from '../../utils/text';
import { Icon, Text, Touchable } from '../common';
import { getCaseFill } from './caseFill';

export function OpenCaseCard({
  caseSummary,
}: {
  caseSummary: CaseSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const location = useLocation(caseSummary.locationId);
  const title = joinDetails(getCaseTitle(caseSummary), location?.name);
  const headline = CASE_HEADLINES[caseSummary.status];
  return (
    <Touchable
      aria-label={`${title}, ${headline}`}
      onPress={() =>
        navigation.navigate('CaseStatus', { caseId: caseSummary.id })
      }
      style={[
        styles.card,
        { backgroundColor: colors[getCaseFill(caseSummary)] },
      ]}
    >
      <Icon
        name={caseSummary.practice ? 'school' : 'crisis-alert'}
        color="onFill"
      />
      <View style={styles.text}>
        <Text variant="card" color="onFill">
          {headline}
        </Text>
        <Text variant="secondary" color="onFill" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <Icon name="chevron-right" color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
