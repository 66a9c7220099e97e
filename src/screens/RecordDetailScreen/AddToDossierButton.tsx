import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { VerificationReminder } from '../../components/VerificationReminder';
import { useUser } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../navigation/routes';
import { CasePicker } from './CasePicker';

export function AddToDossierButton({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { emailVerified } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function verify() {
    close();
    navigation.navigate('VerifyEmail');
  }

  return (
    <>
      <Button icon="folder-plus-outline" label={t('dossier.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('dossier.add')} onClose={close}>
          {emailVerified ? (
            <CasePicker recordId={recordId} onAdded={close} />
          ) : (
            <ScrollView alwaysBounceVertical={false}>
              <VerificationReminder onVerify={verify} />
            </ScrollView>
          )}
        </Sheet>
      )}
    </>
  );
}
