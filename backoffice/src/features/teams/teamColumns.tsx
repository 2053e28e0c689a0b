import { Box, Group, Text } from '@mantine/core';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { UserAvatar } from '../../components/UserAvatar';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_NAMED_MEMBER_COUNT = 8;

export function useTeamColumns(): DataTableColumn<Schemas['Team']>[] {
  const { t } = useTranslation();
  const { formatNumber, formatList } = useFormatters();
  return [
    {
      accessor: 'name',
      title: t('common.team'),
      render: ({ name, projectName }) => (
        <Box maw="min(32ch, 20vw)">
          <Text fw={600} lh="xs" truncate title={name}>
            <bdi>{name}</bdi>
          </Text>
          <Text size="xs" c="dimmed" truncate>
            <bdi>{projectName}</bdi>
          </Text>
        </Box>
      ),
    },
    {
      accessor: 'leaderName',
      title: t('teams.leader'),
      render: ({ leaderName }) => (
        <Group gap="sm" wrap="nowrap" maw="min(28ch, 20vw)">
          <UserAvatar name={leaderName} />
          <Text truncate>
            <bdi>{leaderName}</bdi>
          </Text>
        </Group>
      ),
    },
    {
      accessor: 'members',
      title: t('teams.members.label'),
      render: ({ members }) => (
        <Group gap="md" wrap="nowrap">
          <Text fw={600} miw="2ch">
            {formatNumber(members.length)}
          </Text>
          <Text c="dimmed" truncate maw="26vw" visibleFrom="lg">
            {formatList(
              members
                .slice(0, MAX_NAMED_MEMBER_COUNT)
                .map(({ displayName }) => displayName),
            )}
          </Text>
        </Group>
      ),
    },
  ];
}
