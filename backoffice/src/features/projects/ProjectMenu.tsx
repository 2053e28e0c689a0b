import { Menu } from '@mantine/core';
import {
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { RowMenu } from '../../components/RowMenu';
import { sumStatusCounts } from './statusCounts';
import type { ProjectAction } from './useProjectActions';

interface ProjectMenuProps {
  project: Schemas['ProjectWithProgress'];
  onAction: (action: ProjectAction, project: Schemas['Project']) => void;
}

export function ProjectMenu({ project, onAction }: ProjectMenuProps) {
  const { t } = useTranslation();
  const archiveAction = project.archivedAt ? 'restore' : 'archive';
  return (
    <RowMenu name={project.name}>
      <Menu.Item
        leftSection={<Icon path={mdiPencilOutline} size="sm" />}
        onClick={() => onAction('edit', project)}
      >
        {t('common.edit')}
      </Menu.Item>
      <Menu.Item
        leftSection={
          <Icon
            path={
              project.archivedAt ? mdiArchiveArrowUpOutline : mdiArchiveOutline
            }
            size="sm"
          />
        }
        onClick={() => onAction(archiveAction, project)}
      >
        {t(`projects.${archiveAction}.action`)}
      </Menu.Item>
      {sumStatusCounts(project.progress.statusCounts) === 0 && (
        <Menu.Item
          color="error"
          leftSection={<Icon path={mdiTrashCanOutline} size="sm" />}
          onClick={() => onAction('delete', project)}
        >
          {t('projects.delete.action')}
        </Menu.Item>
      )}
    </RowMenu>
  );
}
