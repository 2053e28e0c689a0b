import { Button, Group, List, Stack, Table, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../api/client';
import { SectionCard } from '../../components/SectionCard';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

type Report = Schemas['IatiReport'];

function OutcomeTable({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rows = [
    ['projects', report.projectCounts],
    ['activities', report.activityCounts],
  ] as const;
  return (
    <Table maw="64ch">
      <Table.Thead>
        <Table.Tr>
          <Table.Td />
          {OUTCOMES.map(outcome => (
            <Table.Th key={outcome} ta="end">
              {t(`exchange.report.${outcome}`)}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map(([section, counts]) => (
          <Table.Tr key={section}>
            <Table.Th scope="row">{t(`shell.sections.${section}`)}</Table.Th>
            {OUTCOMES.map(outcome => (
              <Table.Td key={outcome} ta="end">
                {formatNumber(counts[outcome])}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function Notice({ code, count, examples }: Report['notices'][number]) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <ToneChip tone="warning">{formatNumber(count)}</ToneChip>
      <div>
        <Text>{t(`exchange.notices.${code}`)}</Text>
        <List size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {[...new Set(examples)].map(example => (
            <List.Item key={example}>
              <bdi>{example}</bdi>
            </List.Item>
          ))}
        </List>
      </div>
    </Group>
  );
}

export function IatiReport({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <SectionCard
      title={t('exchange.report.title')}
      action={
        <Button component={Link} to="/projects" variant="default">
          {t('exchange.download.openProjects')}
        </Button>
      }
    >
      <Stack gap="md">
        <OutcomeTable report={report} />
        {report.notices.length > 0 && (
          <Title order={3} mt="sm">
            {t('exchange.report.notices')}
          </Title>
        )}
        {report.notices.map(notice => (
          <Notice key={notice.code} {...notice} />
        ))}
        {report.ignoredElements.length > 0 && (
          <>
            <Title order={3} mt="sm">
              {t('exchange.report.ignored')}
            </Title>
            <Group gap="xs">
              {report.ignoredElements.map(({ name, count }) => (
                <ToneChip key={name} tone="neutral">
                  <bdi>{`${name} × ${formatNumber(count)}`}</bdi>
                </ToneChip>
              ))}
            </Group>
          </>
        )}
      </Stack>
    </SectionCard>
  );
}
