import type { PushTarget } from '@lintel/domain';
import {
  type NavigatorScreenParams,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabParamList } from '../../navigation/types';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';

/** Opens the target of a tapped notification. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const [, setLocationSelection] = usePreference('locationSelection');

  useEffect(() => {
    function openTab(params: NavigatorScreenParams<TabParamList>): void {
      navigation.dispatch(StackActions.popTo('Tabs', params));
    }

    function openTarget(target: PushTarget): void {
      switch (target.type) {
        case 'event':
          return navigation.navigate('EventDetail', {
            eventId: target.eventId,
          });
        case 'case':
          return navigation.navigate('CaseStatus', { caseId: target.caseId });
        case 'device':
          return navigation.navigate('DeviceSettings', {
            deviceId: target.deviceId,
          });
        case 'location':
          setLocationSelection(target.locationId);
          return openTab({ screen: 'Home' });
        case 'feed':
          return openTab({
            screen: 'Feed',
            params: { location: target.locationId },
          });
        case 'plan':
          return navigation.navigate('Plan');
        case 'settings':
          return openTab({ screen: 'Settings' });
      }
    }

    return push.onOpen(message => openTarget(message.target));
  }, [navigation, push, setLocationSelection]);
}
