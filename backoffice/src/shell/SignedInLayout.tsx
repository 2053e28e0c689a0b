import { mdiCloudOffOutline } from '@mdi/js';
import { useRef, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import type { SignedInUser } from '../api/session';
import { Icon } from '../components/Icon';
import { SessionExpiredDialog } from '../features/auth/SessionExpiredDialog';
import { Sidebar } from './Sidebar';
import classes from './SignedInLayout.module.css';
import { useLiveRefresh } from './useLiveRefresh';
import { useUserLocale } from './useUserLocale';

interface SignedInLayoutProps {
  user: SignedInUser;
  isSignedOut: boolean;
  isDisconnected: boolean;
}

export function SignedInLayout({
  user,
  isSignedOut,
  isDisconnected,
}: SignedInLayoutProps) {
  const { t } = useTranslation();
  const mainRef = useRef<HTMLElement>(null);
  const isLocaleReady = useUserLocale(user);
  useLiveRefresh(!isSignedOut && !isDisconnected);

  function focusMain(event: MouseEvent) {
    event.preventDefault();
    mainRef.current?.focus();
  }

  if (!isLocaleReady) {
    return null;
  }
  return (
    <div className={classes.layout}>
      <a href="#main" className={classes.skipLink} onClick={focusMain}>
        {t('shell.skipToContent')}
      </a>
      <Sidebar user={user} />
      <div className={classes.content}>
        <div aria-live="polite" className={classes.bannerRegion}>
          {isDisconnected && (
            <div className={classes.banner}>
              <Icon path={mdiCloudOffOutline} />
              {t('shell.disconnected')}
            </div>
          )}
        </div>
        <main id="main" ref={mainRef} tabIndex={-1} className={classes.main}>
          <Outlet context={user} />
        </main>
      </div>
      {isSignedOut && <SessionExpiredDialog email={user.email} />}
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </div>
  );
}
