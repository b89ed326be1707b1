import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StateMessage, StateScreen } from '@/components/StateMessage';
import { BarMeter, Column, Screen, Text } from '@/components/ui';
import { useStores } from '@/store/StoresContext';
import { space } from '@/theme';

export function FirstDownloadScreen() {
  const { t } = useTranslation();
  const { content } = useStores();
  const percent = useStore(content.state, ({ downloadFraction }) =>
    Math.floor(downloadFraction * 100),
  );
  const { outcome, isRunning } = useStore(content.updateTask.state);

  const hasFailed = outcome === 'offline' || outcome === 'failed';
  if (hasFailed && !(isRunning && percent > 0)) {
    return (
      <StateScreen
        drawing="cloud"
        title={t('launch.connectTitle')}
        message={t(
          outcome === 'offline' ? 'launch.connectMessage' : 'launch.downloadFailedMessage',
        )}
        action={{
          label: t('common.retry'),
          isBusy: isRunning,
          onPress: () => void content.updateTask.run(),
        }}
      />
    );
  }

  return (
    <Screen>
      <StateMessage
        drawing="sunrise"
        title={t('launch.welcomeTitle')}
        message={t('launch.welcomeMessage')}
      >
        <Column gap="sm" style={styles.progress}>
          <BarMeter percent={percent} label={t('launch.downloading')} isThick />
          <Text variant="detail" color="tertiary" isCentered>
            {t('launch.downloading')} {percent}%
          </Text>
        </Column>
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: '75%', marginTop: space.xl } });
