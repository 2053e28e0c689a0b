import { Button, Menu } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiCellphone,
  mdiDeleteOutline,
  mdiKeyOutline,
  mdiPencilOutline,
  mdiQrcode,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { RowMenu } from '../../components/RowMenu';

export type UserActionType =
  'phones' | 'passwordLink' | 'activation' | 'delete';

interface UserRowActionsProps {
  user: Schemas['UserSummary'];
  onEdit: () => void;
  onIssueCode: () => void;
  onAction: (type: UserActionType) => void;
}

export function UserRowActions({
  user,
  onEdit,
  onIssueCode,
  onAction,
}: UserRowActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      {user.active && (
        <Button
          size="xs"
          variant="default"
          leftSection={<Icon path={mdiQrcode} size="sm" />}
          onClick={onIssueCode}
        >
          {t('teams.code.action')}
        </Button>
      )}
      <RowMenu name={user.displayName}>
        <Menu.Item
          leftSection={<Icon path={mdiPencilOutline} />}
          onClick={onEdit}
        >
          {t('common.edit')}
        </Menu.Item>
        <Menu.Item
          leftSection={<Icon path={mdiCellphone} />}
          onClick={() => onAction('phones')}
        >
          {t('teams.phones.action')}
        </Menu.Item>
        {user.role === 'coordinator' && user.active && (
          <Menu.Item
            leftSection={<Icon path={mdiKeyOutline} />}
            onClick={() => onAction('passwordLink')}
          >
            {t('teams.passwordLink.action')}
          </Menu.Item>
        )}
        <Menu.Divider />
        <Menu.Item
          leftSection={
            <Icon
              path={user.active ? mdiAccountOffOutline : mdiAccountCheckOutline}
            />
          }
          onClick={() => onAction('activation')}
        >
          {t(user.active ? 'teams.deactivate.action' : 'teams.activate.action')}
        </Menu.Item>
        {user.phoneCount === 0 && user.teamNames.length === 0 && (
          <Menu.Item
            color="error"
            leftSection={<Icon path={mdiDeleteOutline} />}
            onClick={() => onAction('delete')}
          >
            {t('common.delete')}
          </Menu.Item>
        )}
      </RowMenu>
    </>
  );
}
