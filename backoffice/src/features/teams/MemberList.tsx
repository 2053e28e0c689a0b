import {
  ActionIcon,
  Box,
  Group,
  Paper,
  Radio,
  Stack,
  Text,
} from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { PersonLabel, type Person } from './PersonLabel';

interface MemberListProps {
  members: Person[];
  leaderId: string;
  onLeaderChange: (id: string) => void;
  onRemove: (id: string) => void;
}

export function MemberList({
  members,
  leaderId,
  onLeaderChange,
  onRemove,
}: MemberListProps) {
  const { t } = useTranslation();
  return (
    <Paper withBorder radius="md" p="md">
      {members.length === 0 ? (
        <Text c="dimmed" ta="center" py="md">
          {t('teams.members.empty')}
        </Text>
      ) : (
        <Stack gap="md" role="group" aria-label={t('teams.leader')}>
          {members.map(member => (
            <Group key={member.id} gap="md" wrap="nowrap">
              <Box flex={1} miw={0}>
                <PersonLabel person={member} />
              </Box>
              <Radio
                name="leader"
                label={t('teams.leader')}
                aria-label={t('teams.members.chooseLeader', {
                  name: member.displayName,
                })}
                iconColor="var(--color-onPrimary)"
                c={member.id === leaderId ? undefined : 'dimmed'}
                checked={member.id === leaderId}
                onChange={() => onLeaderChange(member.id)}
              />
              <ActionIcon
                aria-label={t('teams.members.remove', {
                  name: member.displayName,
                })}
                onClick={() => onRemove(member.id)}
              >
                <Icon path={mdiClose} />
              </ActionIcon>
            </Group>
          ))}
        </Stack>
      )}
    </Paper>
  );
}
