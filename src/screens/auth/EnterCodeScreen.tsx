import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import { useServices } from '../../hooks/useAppContext';
import { createStyleHook } from '../../theme/createStyleHook';
import type { StackScreenProps } from '../routeTypes';
import { CodeInput } from './CodeInput';
import { ServerSheet } from './ServerSheet';
import { useCodeForm } from './useCodeForm';

export function EnterCodeScreen({ route }: StackScreenProps<'EnterCode'>) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const styles = useStyles();
  const form = useCodeForm();
  const codeInputRef = useRef<TextInput>(null);
  const cameraProblem = route.params?.cameraProblem;
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: permissions.openSettings,
  };

  return (
    <Screen header={<TopBar title={t('auth.enterCode')} />}>
      <ScrollContent style={styles.page} contentContainerStyle={styles.content}>
        {cameraProblem && (
          <Notice
            tone="info"
            icon="camera-off-outline"
            message={t(`auth.camera.${cameraProblem}`)}
            action={cameraProblem === 'refused' ? settingsAction : undefined}
          />
        )}
        <TextField
          label={t('auth.email')}
          icon="email-outline"
          value={form.values.email}
          error={form.emailError}
          onChangeText={email => form.changeField('email', email)}
          onSubmitEditing={() => codeInputRef.current?.focus()}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
        />
        <Field label={t('auth.code')} error={form.codeError}>
          <CodeInput
            ref={codeInputRef}
            label={t('auth.code')}
            code={form.values.code}
            hasError={Boolean(form.codeError)}
            onChange={code => form.changeField('code', code)}
            onSubmit={form.submitForm}
          />
        </Field>
        <Button
          label={t('auth.signIn')}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
        <Text color="textMuted" isCentered>
          {t('auth.codeLifetime')}
        </Text>
      </ScrollContent>
      {form.isServerSheetOpen && (
        <ServerSheet onDismiss={form.closeServerSheet} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  page: { backgroundColor: colors.surface },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
