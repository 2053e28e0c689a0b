import { Alert, Paper, Text, Title } from '@mantine/core';
import { mdiTimerOffOutline, mdiTimerOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';
import { AccessCodeDetails } from './AccessCodeDetails';
import classes from './CodeSheet.module.css';
import { useCodeCountdown } from './useCodeCountdown';

function SheetCountdown({ requestedAt }: { requestedAt: number }) {
  const { t } = useTranslation();
  const { isExpired, remainingTime } = useCodeCountdown(requestedAt);
  return (
    <Alert
      role="timer"
      className={classes.screenOnly}
      color={isExpired ? 'warning' : 'info'}
      p="md"
      mb="lg"
      icon={<Icon path={isExpired ? mdiTimerOffOutline : mdiTimerOutline} />}
    >
      {isExpired
        ? t('teams.sheet.expired')
        : t('teams.sheet.countdown', { remainingTime })}
    </Alert>
  );
}

interface CodeSheetProps {
  accessCodes: Schemas['AccessCode'][];
  requestedAt: number;
}

/** Each card carries its own instructions and expiry time, because the sheet is cut apart. */
export function CodeSheet({ accessCodes, requestedAt }: CodeSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <SheetCountdown requestedAt={requestedAt} />
      <div className={classes.sheet}>
        {accessCodes.map(accessCode => (
          <Paper
            key={accessCode.userId}
            component="article"
            withBorder
            p="lg"
            className={classes.card}
          >
            <Title order={2} mb="md">
              <bdi>{accessCode.displayName}</bdi>
            </Title>
            <AccessCodeDetails accessCode={accessCode} />
            <Text size="xs" mt="md">
              {t('teams.sheet.instructions')}
            </Text>
            <Text size="xs" fw={600}>
              {t('teams.validUntil', {
                time: formatDateTime(accessCode.expiresAt),
              })}
            </Text>
          </Paper>
        ))}
      </div>
    </>
  );
}
