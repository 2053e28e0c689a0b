import { Text, VisuallyHidden } from '@mantine/core';
import {
  mdiAccountGroupOutline,
  mdiChartBoxOutline,
  mdiClipboardTextOutline,
  mdiCogOutline,
  mdiFileChartOutline,
  mdiFolderOutline,
  mdiFormSelect,
  mdiSwapHorizontal,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { api } from '../api/client';
import type { SignedInUser } from '../api/session';
import { Icon } from '../components/Icon';
import { useFormatters } from '../hooks/useFormatters';
import { Logo } from './Logo';
import classes from './Sidebar.module.css';
import { UserMenu } from './UserMenu';

const SECTIONS = {
  monitor: { path: '/monitor', icon: mdiChartBoxOutline },
  projects: { path: '/projects', icon: mdiFolderOutline },
  activities: { path: '/activities', icon: mdiClipboardTextOutline },
  teams: { path: '/teams', icon: mdiAccountGroupOutline },
  templates: { path: '/templates', icon: mdiFormSelect },
  reports: { path: '/reports', icon: mdiFileChartOutline },
  exchange: { path: '/data-exchange', icon: mdiSwapHorizontal },
  settings: { path: '/settings', icon: mdiCogOutline },
};

interface SectionLinkProps {
  section: keyof typeof SECTIONS;
  children?: ReactNode;
}

function SectionLink({ section, children }: SectionLinkProps) {
  const { t } = useTranslation();
  const { path, icon } = SECTIONS[section];
  return (
    <NavLink to={path} className={classes.link}>
      <Icon path={icon} />
      {t(`shell.sections.${section}`)}
      {children}
    </NavLink>
  );
}

function CompletionRequestBadge() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = api.useQuery('get', '/admin/monitor/completion-request-count')
    .data?.count;
  return count ? (
    <span className={classes.badge}>
      <VisuallyHidden>{t('shell.completionRequests')} </VisuallyHidden>
      {formatNumber(count)}
    </span>
  ) : null;
}

export function Sidebar({ user }: { user: SignedInUser }) {
  const { t } = useTranslation();
  return (
    <nav className={classes.sidebar} aria-label={t('shell.navigation')}>
      <div className={classes.brand}>
        <Logo />
        <div className={classes.caption}>
          <Text size="md" fw={700} lh="xs">
            {t('shell.productName')}
          </Text>
          <Text size="xs" c="dimmed" truncate title={user.organisation.name}>
            <bdi>{user.organisation.name}</bdi>
          </Text>
        </div>
      </div>
      <div className={classes.sections}>
        <SectionLink section="monitor">
          <CompletionRequestBadge />
        </SectionLink>
        <SectionLink section="projects" />
        <SectionLink section="activities" />
        <SectionLink section="teams" />
        <SectionLink section="templates" />
        <SectionLink section="reports" />
        <SectionLink section="exchange" />
      </div>
      <SectionLink section="settings" />
      <div className={classes.footer}>
        <UserMenu user={user} />
      </div>
    </nav>
  );
}
