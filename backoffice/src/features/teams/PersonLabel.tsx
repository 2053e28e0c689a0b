import { Box, Group, Text } from '@mantine/core';
import { UserAvatar } from '../../components/UserAvatar';

export interface Person {
  id: string;
  displayName: string;
  email: string;
}

export function PersonLabel({ person }: { person: Person }) {
  return (
    <Group gap="md" wrap="nowrap" miw={0}>
      <UserAvatar name={person.displayName} />
      <Box miw={0} maw="min(32ch, 22vw)">
        <Text fw={600} lh="xs" truncate title={person.displayName}>
          <bdi>{person.displayName}</bdi>
        </Text>
        <Text size="xs" c="dimmed" truncate title={person.email}>
          <bdi>{person.email}</bdi>
        </Text>
      </Box>
    </Group>
  );
}
