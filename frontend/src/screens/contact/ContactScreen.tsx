import { zodResolver } from '@hookform/resolvers/zod';
import {
  countCodePoints,
  feedbackSchema,
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
} from '@konin-biyori/api-contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  Notice,
  Screen,
  FormBody,
  TextField,
  TopBar,
  useToast,
} from '@/components/ui';
import { useContent } from '@/hooks/useContent';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useStores } from '@/store/StoresContext';

import { CategoryPicker } from './CategoryPicker';
import { MessageHistory } from './MessageHistory';

const formSchema = feedbackSchema.pick({ category: true, message: true, subjectName: true });

function DiscardSheet({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(hasDraft);
  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title={t('contact.discardTitle')}
      message={t('contact.discardMessage')}
      actions={[{ label: t('contact.discard'), variant: 'destructive', onPress: confirmLeave }]}
      onClose={cancelLeave}
    />
  );
}

function ContactForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const { itemId = '' } = useLocalSearchParams<{ itemId?: string }>();
  const location = useContent().catalog.locate(itemId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      category: location ? 'bug' : 'opinion',
      message: '',
      subjectName: location?.subject.name ?? '',
    },
  });
  const messageLength = countCodePoints(useWatch({ control, name: 'message' }).trim());
  const isEmpty = messageLength === 0;

  const submitForm = handleSubmit(({ category, message, subjectName }) => {
    stores.queueFeedback({
      category,
      message,
      subjectName: subjectName || null,
      itemId: location ? itemId : null,
    });
    Keyboard.dismiss();
    showToast(t('contact.thanks'));
    onSent();
  });

  // A view over the disabled button passes a tap to the wrapper, whose validation shows the error.
  const footer = (
    <Pressable accessible={false} tabIndex={-1} onPress={() => void submitForm()}>
      <Button label={t('contact.send')} isDisabled={isEmpty} onPress={() => void submitForm()} />
      {isEmpty && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );

  return (
    <Screen
      header={<TopBar title={t(location ? 'quiz.report' : 'contact.title')} />}
      footer={footer}
    >
      <FormBody>
        {location && (
          <Notice
            icon="flag"
            title={location.topic?.name ?? location.subject.name}
            message={t('contact.attached')}
          />
        )}
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="message"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('contact.message')}
              hint={t('contact.messageHint')}
              counter={`${messageLength} / ${MAX_MESSAGE_LENGTH}`}
              error={
                fieldState.invalid
                  ? t(isEmpty ? 'contact.emptyError' : 'contact.lengthError', {
                      max: MAX_MESSAGE_LENGTH,
                    })
                  : undefined
              }
              multiline
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="subjectName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('contact.subject')}
              defaultValue={location?.subject.name}
              error={
                fieldState.invalid
                  ? t('contact.lengthError', { max: MAX_SUBJECT_NAME_LENGTH })
                  : undefined
              }
              onChangeText={field.onChange}
            />
          )}
        />
        <MessageHistory />
      </FormBody>
      <DiscardSheet hasDraft={!isEmpty} />
    </Screen>
  );
}

export function ContactScreen() {
  // The text fields are uncontrolled, so a new key is what empties them.
  const [sentCount, setSentCount] = useState(0);
  return <ContactForm key={sentCount} onSent={() => setSentCount(sentCount + 1)} />;
}
