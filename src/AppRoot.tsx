import './theme/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { RuntimeContext } from './hooks/useRuntime';
import type { Runtime } from './runtime/createRuntime';

const routeContext = require.context('./app');

export function AppRoot({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  );
}
