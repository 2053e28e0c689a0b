import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useServices } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { checkServer } from '../../usecases/session/checkServer';

interface ServerSheetProps {
  onDismiss: () => void;
}

export function ServerSheet({ onDismiss }: ServerSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { preferences, changePreferences } = usePreferences();
  const form = useFormik({
    initialValues: { address: preferences.serverUrl.replace('https://', '') },
    async onSubmit({ address }, { setErrors }) {
      const check = await checkServer(services, address);
      if ('error' in check) {
        setErrors({ address: t(`auth.errors.${check.error}`) });
      } else {
        await changePreferences(check);
        onDismiss();
      }
    },
  });

  return (
    <Sheet title={t('auth.server.title')} onDismiss={onDismiss}>
      <Text size="lg" color="textSecondary">
        {t('auth.server.hint')}
      </Text>
      <TextField
        label={t('auth.server.address')}
        icon="web"
        value={form.values.address}
        error={form.errors.address}
        onChangeText={form.handleChange('address')}
        onSubmitEditing={form.submitForm}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Button
        label={t('auth.server.confirm')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
