import { endpoint } from '../../platform/http/endpoint';
import { withInvite } from './invite-codes';

export const previewInvite = endpoint('POST /invites/preview', (services, { caller, body }) =>
  withInvite(services, caller, body.code, (tx, { inviterId, profileId }) =>
    tx.db
      .selectFrom('users')
      .leftJoin('profiles', (join) => join.on('profiles.id', '=', profileId))
      .select(['users.name as inviterName', 'profiles.name as profileName'])
      .where('users.id', '=', inviterId)
      .$narrowType<{ inviterName: string }>()
      .executeTakeFirstOrThrow(),
  ),
);
