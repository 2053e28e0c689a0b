import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useServices } from '../../hooks/useAppContext';

export function AccessButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices();

  async function openScanner() {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      navigation.navigate('ScanQr');
    } else {
      navigation.navigate('EnterCode', { cameraProblem: 'refused' });
    }
  }

  return (
    <>
      <Button
        label={t('auth.scanQr')}
        icon="qrcode-scan"
        onPress={openScanner}
      />
      <Button
        label={t('auth.enterCode')}
        icon="dialpad"
        variant="outlined"
        onPress={() => navigation.navigate('EnterCode')}
      />
    </>
  );
}
