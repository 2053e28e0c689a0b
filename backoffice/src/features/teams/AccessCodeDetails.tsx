import { Box } from '@mantine/core';
import { fontSizes } from '@waypost/design-tokens';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import classes from './AccessCodeDetails.module.css';

/** The quiet zone that the QR standard requires, in modules. */
const QR_MARGIN = 4;

export function AccessCodeDetails({
  accessCode,
}: {
  accessCode: Schemas['AccessCode'];
}) {
  const { t } = useTranslation();
  const { displayName, qrPayload, serverUrl, email, code } = accessCode;
  return (
    <div className={classes.details}>
      <QRCodeSVG
        className={classes.qrCode}
        value={qrPayload}
        level="M"
        marginSize={QR_MARGIN}
        role="img"
        aria-label={t('teams.code.qrLabel', { name: displayName })}
      />
      <dl className={classes.values}>
        <dt>{t('teams.code.server')}</dt>
        <dd>
          <bdi>{serverUrl}</bdi>
        </dd>
        <dt>{t('auth.email')}</dt>
        <dd>
          <bdi>{email}</bdi>
        </dd>
        <dt>{t('teams.code.code')}</dt>
        <Box component="dd" className={classes.code} fz={fontSizes.display}>
          <bdi>{code}</bdi>
        </Box>
      </dl>
    </div>
  );
}
