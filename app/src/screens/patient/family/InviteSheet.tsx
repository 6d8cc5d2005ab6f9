import type { Relative } from '@furasira/contract/routes/family';
import type { Relation } from '@furasira/contract/rules/family';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button, Card, Detail, Pill, Row, Sheet, Text } from '../../../components';
import { spellOut } from '../../../i18n/format';
import { useCreateInvite } from '../../../services/family';
import { showToast } from '../../../utils/toast';
import { RelationPicker } from './RelationPicker';

function InviteCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  // In pairs, as a phone number is read out in Mali.
  const pairs = code.replace(/(\d\d)(?=\d)/g, '$1 ');

  function share(): void {
    Share.share({ message: t('family.shareText', { code: pairs }) }).catch(() =>
      showToast(t('common.cannotOpen'), 'bad'),
    );
  }

  return (
    <>
      <Card>
        <Text variant="display" centered selectable>
          {pairs}
        </Text>
        <Row justify="center">
          <Pill tone="waiting" icon="time" label={t('family.codeLasts')} />
        </Row>
      </Card>
      <Detail variant="body">{t('family.codeHowTo')}</Detail>
      <Button icon="share-social" label={t('family.share')} onPress={share} />
    </>
  );
}

interface Props {
  open: boolean;
  onClose: () => void;
  /** The dependant who is to get their own sign-in. Leave out to invite an adult who has an account. */
  dependant?: Relative;
}

export function InviteSheet({ open, onClose, dependant }: Props): ReactNode {
  const { t } = useTranslation();
  const [relation, setRelation] = useState<Relation>('spouse');
  const invite = useCreateInvite();
  const code = invite.data?.code;
  const terms = dependant
    ? t(dependant.isMinor ? 'family.signInOfMinor' : 'family.signInOfAdult', { name: dependant.name })
    : t('family.inviteAdultTerms');

  return (
    <Sheet
      open={open}
      onClose={() => {
        onClose();
        invite.reset();
      }}
      title={t(dependant ? 'family.giveSignIn' : 'family.inviteAdult')}
      spoken={code ? `${t('family.codeHowTo')} ${spellOut(code)}` : `${terms} ${t('family.spokenMakeCode')}`}
    >
      {code ? (
        <InviteCode code={code} />
      ) : (
        <>
          <Detail variant="body">{terms}</Detail>
          {!dependant && <RelationPicker value={relation} onChange={setRelation} />}
          <Button
            icon="key"
            label={t('family.makeCode')}
            busy={invite.isPending}
            onPress={() =>
              invite.mutate({ body: dependant ? { profileId: dependant.profileId } : { relation } })
            }
          />
        </>
      )}
    </Sheet>
  );
}
