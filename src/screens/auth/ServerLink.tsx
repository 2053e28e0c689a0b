import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePreferences } from '../../hooks/usePreferences';
import { createStyleHook } from '../../theme/createStyleHook';
import { getServerHost } from '../../usecases/session/checkServer';
import { ServerSheet } from './ServerSheet';

export function ServerLink() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { serverUrl } = usePreferences().preferences;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.link}>
        <Text size="sm" color="textMuted" isCentered>
          {serverUrl &&
            `${t('auth.server.current', { host: getServerHost(serverUrl) })} · `}
          <Text size="sm" weight="semibold" color="primary">
            {t(serverUrl ? 'auth.server.change' : 'auth.server.set')}
          </Text>
        </Text>
      </Touchable>
      {isSheetOpen && <ServerSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook(({ controlHeights }) => ({
  link: { minHeight: controlHeights.touchTarget, justifyContent: 'center' },
}));
