import '@/global.css';
import '@/locales/i18n';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext, type Services } from '@/lib/services/services';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
