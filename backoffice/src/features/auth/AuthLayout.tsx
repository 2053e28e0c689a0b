import { Center, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { spacing } from '@waypost/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../shell/Logo';

interface AuthLayoutProps {
  title: string;
  description: string;
  footnote?: string;
  children: ReactNode;
}

export function AuthLayout({
  title,
  description,
  footnote,
  children,
}: AuthLayoutProps) {
  const { t } = useTranslation();
  useDocumentTitle(t('common.documentTitle', { title }));
  return (
    <Center
      component="main"
      mih="100dvh"
      p="xl"
      bg="linear-gradient(var(--color-primaryContainer), var(--color-background) 60%)"
    >
      <Stack gap="xl" w="48ch" maw="100%">
        <Group gap="md" justify="center" wrap="nowrap">
          <Logo size={spacing.xxxl} />
          <div>
            <Text size="xl" fw={700} lh="xs">
              {t('shell.productName')}
            </Text>
            <Text c="var(--color-textSecondary)">{t('auth.tagline')}</Text>
          </div>
        </Group>
        <Paper withBorder p="xxl" shadow="sm">
          <Title order={1} fz="lg">
            {title}
          </Title>
          <Text c="dimmed" mt="xs" mb="xl">
            {description}
          </Text>
          {children}
        </Paper>
        {footnote && (
          <Text c="dimmed" ta="center" px="xl">
            {footnote}
          </Text>
        )}
      </Stack>
    </Center>
  );
}
