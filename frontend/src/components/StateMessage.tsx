import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import type { DrawingName } from './illustrations/drawings';
import { Illustration } from './illustrations/Illustration';
import { Button, type ButtonProps, Column, Heading, Screen, ScrollBody, Text } from './ui';

type StateMessageProps = {
  drawing: DrawingName;
  title: string;
  message: string;
  children?: ReactNode;
};

/** The body of an empty, failed or locked screen. */
export function StateMessage({ drawing, title, message, children }: StateMessageProps) {
  return (
    <ScrollBody>
      <Column gap="md" isCentered style={styles.container}>
        <Illustration name={drawing} />
        <Heading variant="subhead" isCentered>
          {title}
        </Heading>
        <Text color="secondary" isCentered>
          {message}
        </Text>
        {children}
      </Column>
    </ScrollBody>
  );
}

type StateScreenProps = StateMessageProps & { header?: ReactNode; action: ButtonProps };

export function StateScreen({ header, action, ...message }: StateScreenProps) {
  return (
    <Screen header={header} footer={<Button {...action} />}>
      <StateMessage {...message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xxl },
});
