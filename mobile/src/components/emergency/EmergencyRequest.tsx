import { getEmergencyRestriction, type Location } from '@lintel/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCreateCase } from '../../hooks/emergency/useCreateCase';
import { useHasNoResponder } from '../../hooks/emergency/useHasNoResponder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../hooks/useStore';
import { Banner, Card, Screen } from '../common';
import { AddressRow } from './AddressRow';
import { CallEmergencyButton } from './CallEmergencyButton';
import { type EmergencyType, EmergencyTypePicker } from './EmergencyTypePicker';
import { HoldButton } from './HoldButton';
import { RestrictionBanner } from './RestrictionBanner';

const HOLD_ACTIONS: Record<EmergencyType, string> = {
  police: 'send police',
  fire: 'send firefighters',
  medical: 'send medical help',
};

const WARNINGS = {
  failed: {
    title: 'Help is not confirmed',
    message: 'Your request may not have arrived. Call emergency services.',
  },
  noNetwork: {
    title: 'Lintel can’t send help while offline',
    message: 'Call emergency services instead.',
  },
  noServer: {
    title: 'Your server is not answering',
    message: 'A request may not get through. Call emergency services.',
  },
  noResponder: {
    title: 'No agent is on duty',
    message: 'A request may go unanswered. Call emergency services.',
  },
};

/** Below this height a whole address would push the hold button out of view. */
const SHORT_SCREEN_HEIGHT_PT = 700;

interface EmergencyRequestProps {
  location: Location;
  practice: boolean;
}

export function EmergencyRequest({
  location,
  practice,
}: EmergencyRequestProps): ReactElement {
  const navigation = useNavigation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT_PT;
  const isOffline = useIsOffline();
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const hasNoResponder = useHasNoResponder();
  const createCase = useCreateCase();
  const [type, setType] = useState<EmergencyType>('police');
  const [isHoldPressed, setIsHoldPressed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const request = useAsyncAction('Could not send your request', async () => {
    try {
      const { id: caseId } = await createCase({
        locationId: location.id,
        type,
        practice,
      });
      // If the user has gone back meanwhile, `replace` would remove the tabs.
      const action = navigation.isFocused() ? 'replace' : 'push';
      navigation.dispatch(StackActions[action]('CaseStatus', { caseId }));
    } catch (error) {
      setHasFailed(true);
      throw error;
    }
  });

  const restriction = getEmergencyRestriction(location);
  // On a poor link a request can succeed although the last Dashboard read failed.
  const isDisabled = restriction !== null || !hasNetwork;
  const warning =
    !practice &&
    !restriction &&
    ((hasFailed && WARNINGS.failed) ||
      (!hasNetwork && WARNINGS.noNetwork) ||
      (isOffline && WARNINGS.noServer) ||
      (hasNoResponder && WARNINGS.noResponder));

  return (
    <Screen
      title={practice ? 'Practice: Emergency' : 'Emergency'}
      scrollEnabled={!isHoldPressed}
      showsOfflineBanner={!warning}
      footer={
        <CallEmergencyButton
          countryCode={location.countryCode}
          prominent={!practice && Boolean(restriction || warning)}
        />
      }
    >
      <Card variant="rows">
        <AddressRow
          locationName={location.name}
          dispatchAddress={location.dispatchAddress}
          maxTitleLines={1}
          maxSubtitleLines={isShortScreen ? 1 : undefined}
        />
      </Card>
      {practice && (
        <Banner
          icon="school"
          tint="blue"
          message="This is a practice run. No help is sent."
        />
      )}
      {restriction && (
        <RestrictionBanner location={location} restriction={restriction} />
      )}
      {warning && <Banner icon="error" tint="red" {...warning} />}
      <EmergencyTypePicker
        value={isDisabled ? null : type}
        disabled={isDisabled || request.isPending}
        onChange={setType}
      />
      <HoldButton
        action={practice ? 'start the practice' : HOLD_ACTIONS[type]}
        fill={practice ? 'primaryFill' : 'dangerFill'}
        disabled={isDisabled}
        isSending={request.isPending}
        isPressed={isHoldPressed}
        onPressedChange={setIsHoldPressed}
        onComplete={request.run}
      />
    </Screen>
  );
}
