import { Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** The page's actions, the primary one last. */
  children?: ReactNode;
}

export function PageHeader({ title, description, children }: PageHeaderProps) {
  const { t } = useTranslation();
  useDocumentTitle(t('common.documentTitle', { title }));
  return (
    <Group justify="space-between" gap="md" mb="lg">
      <Box miw={0}>
        <Title order={1} style={{ overflowWrap: 'anywhere' }}>
          <bdi>{title}</bdi>
        </Title>
        {description && <Text c="dimmed">{description}</Text>}
      </Box>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}
