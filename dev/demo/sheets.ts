import { LANGUAGES } from '@furasira/contract/rules/accounts';
import { DAY, shift } from '@furasira/contract/rules/time';
import type { Tx } from '@furasira/server/platform/transaction';
import type { Cast } from './people';
import SHEET_TEXTS from './sheet-texts.json' with { type: 'json' };

const LEFT_TO_REVIEW = ['Azithromycine', 'Doxycycline', 'Furosémide', 'Loratadine'];

/** The texts are model-written. The demo's invented reviewer approves them; no pharmacist has. */
export async function seedSheets({ db, now }: Tx, { reviewer }: Cast): Promise<void> {
  const sheets = LANGUAGES.flatMap((language) =>
    Object.entries(SHEET_TEXTS[language]).map(([name, { uses, warnings }], rank) => ({
      substanceId: db.selectFrom('substances').select('id').where('name', '=', name),
      language,
      uses,
      warnings: warnings.join('\n'),
      revision: 1,
      ...(!LEFT_TO_REVIEW.includes(name) && {
        reviewedBy: reviewer.userId,
        reviewedAt: shift(now, -(rank + 2) * DAY),
      }),
    })),
  );
  await db.insertInto('sheets').values(sheets).execute();
}
