import { Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { spacing, type Tone } from '@waypost/design-tokens';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  description?: string;
  tone?: Tone;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  tone = 'info',
  children,
}: EmptyStateProps) {
  return (
    <Stack align="center" gap="sm" px="xl" py={spacing.xxxl} ta="center">
      <ThemeIcon
        variant="light"
        color={tone}
        size={spacing.xxxl}
        radius="xl"
        mb="xs"
      >
        <Icon path={icon} size="lg" />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      {description && (
        <Text c="dimmed" maw="52ch">
          {description}
        </Text>
      )}
      {children && (
        <Group gap="sm" mt="sm" justify="center">
          {children}
        </Group>
      )}
    </Stack>
  );
}
