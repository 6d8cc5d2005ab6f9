import { LIMITS } from '@furasira/contract/rules/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Icon, ListRow, RowsCard, Sheet } from '../../../components';
import { choosePlace, ensurePlace, usePlace } from '../../../context/place';
import { colors } from '../../../theme';

/** Where the request is sent from, and a word for the pharmacist. */
export function SendOptions({ note, onNote }: { note: string; onNote: (note: string) => void }): ReactNode {
  const { t } = useTranslation();
  const place = usePlace();
  const [writing, setWriting] = useState(false);
  useEffect(() => void ensurePlace(), []);

  return (
    <>
      <RowsCard>
        <ListRow
          leading={<Icon name="location" size={28} color={colors.blue} />}
          title={t('prescriptions.around')}
          subtitle={place?.name ?? t('prescriptions.whereAreYou')}
          onPress={() => void choosePlace()}
        />
        <ListRow
          leading={<Icon name="chatbubble-ellipses" size={28} color={colors.blue} />}
          title={t('prescriptions.note')}
          subtitle={note.trim()}
          onPress={() => setWriting(true)}
        />
      </RowsCard>
      <Sheet
        open={writing}
        onClose={() => setWriting(false)}
        title={t('prescriptions.note')}
        spoken={t('prescriptions.noteHint')}
      >
        <Field
          multiline
          label={t('prescriptions.noteLabel')}
          hint={t('prescriptions.noteHint')}
          error={note.length > LIMITS.textLength && t('errors.over_limit', { limit: LIMITS.textLength })}
          value={note}
          onChangeText={onNote}
        />
        <Button icon="checkmark-circle" label={t('common.save')} onPress={() => setWriting(false)} />
      </Sheet>
    </>
  );
}
