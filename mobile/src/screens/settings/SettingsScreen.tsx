import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/common';
import { AccountSection } from '../../components/settings/AccountSection';
import { AppSection } from '../../components/settings/AppSection';
import { LocationSection } from '../../components/settings/LocationSection';
import { NotificationSection } from '../../components/settings/NotificationSection';
import { NotificationsOffBanner } from '../../components/settings/NotificationsOffBanner';
import { ProfileCard } from '../../components/settings/ProfileCard';

export function SettingsScreen(): ReactElement {
  // Remounting the banner checks the permission, which another tab may have requested.
  const tabIndex = useNavigationState(state => state.index);
  return (
    <Screen title="Settings">
      <NotificationsOffBanner key={tabIndex} />
      <ProfileCard />
      <LocationSection />
      <NotificationSection />
      <AppSection />
      <AccountSection />
    </Screen>
  );
}
