import type { ReactNode } from 'react';
import { CrashBoundary } from '../components/ui/CrashBoundary';
import { useServices } from '../hooks/useAppContext';

function ScreenLayout({ children }: { children: ReactNode }) {
  return (
    <CrashBoundary onError={useServices().crashReporter.reportError}>
      {children}
    </CrashBoundary>
  );
}

/** Gives each screen of a navigator an error boundary of its own. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}
