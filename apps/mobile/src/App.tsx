import '../global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { DependencyProviders } from './shell/DependencyProviders';
import type { AppDependencies } from './stores/AppDependencies';

const routes = require.context('../app', true, /\.tsx$/);

export function App(dependencies: AppDependencies): ReactNode {
  return (
    <DependencyProviders {...dependencies}>
      <ExpoRoot context={routes} />
    </DependencyProviders>
  );
}
