import type { ChatMessage } from '@furasira/contract/routes/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Column, EmptyState, Pending, Text, WithSpeaker } from '../../../components';
import { DOCK_OVERLAP } from '../../../components/Dock';
import { useAccent } from '../../../context/preferences';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { useMessages } from '../../../services/messages';
import { colors, radii, space } from '../../../theme';

function Bubble({ message: { senderId, body, sentAt } }: { message: ChatMessage }): ReactNode {
  const { strong } = useAccent();
  const own = senderId === useAccount().id;
  const when = formatDayAndTime(sentAt, useNow());
  return (
    <WithSpeaker label={when} spoken={body}>
      <Column
        gap="xs"
        style={[styles.bubble, own ? [styles.own, { backgroundColor: strong }] : styles.other]}
      >
        <Text selectable color={own ? colors.white : colors.navy}>
          {body}
        </Text>
        <Text variant="caption" color={own ? colors.white : colors.faint}>
          {when}
        </Text>
      </Column>
    </WithSpeaker>
  );
}

export function Conversation({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const messages = useMessages(threadId);
  const keyboardHeight = useKeyboardState(({ height }) => height);

  if (!messages.data?.length) {
    return (
      <View style={styles.content}>
        {messages.data ? (
          <EmptyState art="chat" title={t('messages.start')} text={t('messages.startText')} />
        ) : (
          <Pending query={messages} />
        )}
      </View>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages.data}
      renderItem={({ item }) => <Bubble message={item} />}
      onEndReached={() => void messages.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={[styles.content, { paddingTop: keyboardHeight + DOCK_OVERLAP + space.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.button,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
});
