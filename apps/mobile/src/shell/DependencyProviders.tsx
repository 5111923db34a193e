import type { ReactNode } from 'react';
import { ServicesContext } from '../services/ServicesContext';
import type { AppDependencies } from '../stores/AppDependencies';
import { StoresContext } from '../stores/StoresContext';

export function DependencyProviders({
  services,
  stores,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}
