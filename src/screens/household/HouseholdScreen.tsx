import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { navigateBack } from '../../components/navigation';
import { useHousehold } from '../../hooks/useHousehold';
import { useRuntime } from '../../hooks/useRuntime';
import { useProfile } from '../../hooks/useSettings';
import { IntroView } from './components/IntroView';
import { JoinView } from './components/JoinView';
import { MembersView } from './components/MembersView';
import { NoBackendView } from './components/NoBackendView';

export function HouseholdScreen(): ReactElement {
  const { services } = useRuntime();
  const profile = useProfile();
  const membership = useHousehold((state) => state.membership);
  const [wasOpenedFromWelcome] = useState(profile === null);

  if (services.household === null) return <NoBackendView />;
  if (profile === null) return <JoinView onBack={navigateBack} />;
  if (wasOpenedFromWelcome) return <Redirect href="/" />;
  if (membership !== null) return <MembersView code={membership.code} />;
  return profile.role === 'second' ? <JoinView onBack={navigateBack} /> : <IntroView />;
}
