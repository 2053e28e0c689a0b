import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsHorizontal } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';

interface RowMenuProps {
  /** Names the row for screen readers. */
  name: string;
  /** `Menu.Item` elements. */
  children: ReactNode;
}

export function RowMenu({ name, children }: RowMenuProps) {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('common.actionsFor', { name })}>
          <Icon path={mdiDotsHorizontal} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
