import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text, Touchable } from '@/components/ui';
import { useFigure } from '@/hooks/useFigure';
import { radius, space, useTheme } from '@/theme';

import { FigureViewer } from './FigureViewer';

const PLACEHOLDER_ASPECT_RATIO = 1.6;

/** A one-colour PNG from the device's image storage, tinted with the text colour. */
export function Figure({ name, alt }: { name: string; alt: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, isError, refetch } = useFigure(name);
  const { uri, aspectRatio = PLACEHOLDER_ASPECT_RATIO } = data ?? {};
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (isError) {
    return (
      <Card gap="xs">
        <Text variant="detail" color="tertiary" isBold>
          {t('markup.figureMissing')}
        </Text>
        <Text>{alt}</Text>
        <Button
          variant="link"
          icon="refresh"
          label={t('markup.loadFigure')}
          isCompact
          onPress={() => void refetch()}
        />
      </Card>
    );
  }

  return (
    <>
      <Touchable
        label={t('markup.figure', { alt })}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { backgroundColor: colors.card }]}
      >
        <Image
          source={uri ? { uri } : null}
          alt=""
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="none"
          tintColor={colors.text}
          style={[styles.image, { aspectRatio }]}
        />
        <View style={styles.zoomIcon}>
          <Icon name="zoom" color="tertiary" size={16} />
        </View>
      </Touchable>
      {isViewerOpen && uri && (
        <FigureViewer uri={uri} alt={alt} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radius.card,
    paddingHorizontal: space.xs,
    paddingTop: space.xxl + space.xs,
    paddingBottom: space.md,
  },
  image: { width: '100%', maxWidth: 460 },
  zoomIcon: { position: 'absolute', top: space.sm + 2, right: space.md + 2 },
});
