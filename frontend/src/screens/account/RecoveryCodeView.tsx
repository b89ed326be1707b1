import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StateMessage } from '@/components/StateMessage';
import { Button, Card, ConfirmSheet, Screen, Text, useToast } from '@/components/ui';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';

import { returnToSettings } from './useSignInFlow';

/** Shows a recovery code, once. Going back before it is saved asks first. */
export function RecoveryCodeView({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(!isSaved);

  useEffect(() => {
    if (isSaved) returnToSettings();
  }, [isSaved]);

  async function copyCode() {
    if (await setStringAsync(recoveryCode)) showToast(t('account.copied'));
  }

  return (
    <Screen footer={<Button label={t('account.codeSaved')} onPress={() => setIsSaved(true)} />}>
      <StateMessage
        drawing="lock"
        title={t('account.codeTitle')}
        message={t('account.codeMessage')}
      >
        <Card color="accentTint" gap="xs" style={styles.code}>
          <Text variant="section" selectable isCentered>
            {recoveryCode}
          </Text>
          <Button
            variant="link"
            icon="copy"
            label={t('account.copy')}
            onPress={() => void copyCode()}
          />
        </Card>
      </StateMessage>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.codeLeaveTitle')}
        message={t('account.codeMessage')}
        actions={[{ label: t('common.close'), onPress: confirmLeave }]}
        onClose={cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'stretch', paddingBottom: 0 } });
