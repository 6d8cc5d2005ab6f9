import type { Thread } from '@furasira/contract/routes/messages';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Input, Row } from '../../../components';
import { storedValue, useStored } from '../../../context/stored-values';
import { useSendMessage } from '../../../services/messages';
import { fonts, space } from '../../../theme';

// A draft keeps its id until it is edited, so sending it again, even after a restart, cannot double it.
const drafts = storedValue<Record<string, { id: string; body: string } | undefined>>('messageDrafts', {});

export function Composer({ thread: { id } }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const draft = useStored(drafts)[id];
  const sending = useSendMessage();

  function write(body: string): void {
    void drafts.set({ ...drafts.get(), [id]: body ? { id: randomUUID(), body } : undefined });
  }

  function send(): void {
    if (draft)
      sending.mutate(
        { params: { id }, body: draft },
        { onSuccess: () => write(drafts.get()[id]?.body.replace(draft.body, '') ?? '') },
      );
  }

  return (
    <Row gap="sm" align="flex-end">
      <Input
        multiline
        label={t('messages.write')}
        placeholder={t('messages.write')}
        value={draft?.body ?? ''}
        onChangeText={write}
        style={styles.input}
      />
      <IconButton
        look="tint"
        icon="send"
        label={t('common.send')}
        disabled={!draft?.body.trim() || sending.isPending}
        onPress={send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: 120,
    paddingLeft: space.sm,
    paddingTop: space.md,
    textAlignVertical: 'top',
    fontFamily: fonts.regular,
    fontSize: 15,
  },
});
