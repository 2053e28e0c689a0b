import { Anchor, getDefaultZIndex, Modal, Stack, Text } from '@mantine/core';
import { useState, type FocusEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from './SignInForm';

/** Mantine's dialogs ignore Escape on an element with this attribute; the one underneath would close. */
function ignoreEscape({ target }: FocusEvent) {
  target.setAttribute('data-mantine-stop-propagation', 'true');
}

/** Covers the page and its dialogs without unmounting them, and cannot be dismissed. */
export function SessionExpiredDialog({ email }: { email: string }) {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);
  return (
    <Modal
      opened
      centered
      radius="lg"
      padding="xl"
      title={t('auth.expired.title')}
      zIndex={getDefaultZIndex('overlay')}
      withCloseButton={false}
      onClose={() => {}}
      onFocus={ignoreEscape}
    >
      <Stack gap="lg">
        <Text c="dimmed">{t('auth.expired.description')}</Text>
        <SignInForm
          fixedEmail={email}
          onSignedIn={() => opener instanceof HTMLElement && opener.focus()}
        />
        <Anchor href="/sign-in" ta="center">
          {t('auth.expired.otherAccount')}
        </Anchor>
      </Stack>
    </Modal>
  );
}
