import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getFillColor, type Hue, radius, space, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

type NoticeProps = { title?: string; message: string; icon?: IconName; hue?: Hue };

export function Notice({ title, message, icon = 'info', hue = 'indigo' }: NoticeProps) {
  const backgroundColor = getFillColor(useTheme().colors[hue]);
  return (
    <Row accessible gap="md" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={hue} />
      <Column isFlexible>
        {title !== undefined && (
          <Text color={hue} isBold>
            {title}
          </Text>
        )}
        <Text variant="detail" color="secondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** The outcome of an action. Screen readers announce it when it appears. */
export function OutcomeNotice(props: NoticeProps) {
  const { title = '', message } = props;
  useAnnouncement(`${title} ${message}`);
  return <Notice icon="alert" hue="red" {...props} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, paddingHorizontal: space.lg, paddingVertical: space.md },
});
