import { Box, Flex, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SettingsCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsCard({
  title,
  description,
  children,
}: SettingsCardProps) {
  return (
    <Paper component="section" withBorder p="xl">
      <Flex
        direction={{ base: 'column', md: 'row' }}
        rowGap="lg"
        columnGap="xxl"
      >
        <Box flex={{ md: 2 }}>
          <Title order={2}>{title}</Title>
          <Text c="dimmed" mt="xs">
            {description}
          </Text>
        </Box>
        <Stack flex={{ md: 3 }} miw={0} gap="lg">
          {children}
        </Stack>
      </Flex>
    </Paper>
  );
}
