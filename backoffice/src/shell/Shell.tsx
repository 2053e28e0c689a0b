import { AppShell } from '@mantine/core';
import { Outlet } from 'react-router';

export function Shell() {
  return (
    <AppShell padding="xl">
      <AppShell.Main>
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}
