import type { Executor } from '../../database/connection';
import { translateViolations } from '../../database/constraints';
import { assignMissingEmails } from '../users/generatedEmail';
import { createUserSearchText, findTakenEmails } from '../users/repository';
import { newUserSchema, userSchema, type NewUser } from '../users/schemas';
import { EMAIL_CONSTRAINT_ERRORS } from '../users/service';
import {
  createIdentityKey,
  createLineParser,
  createTermParser,
  createTextParser,
} from './cells';
import type { ImportPlan } from './plan';
import { Problem } from './problems';
import { formatCell, type Cell } from './reading/grid';
import { findUserIdentities, insertUsers } from './repository';
import type { RowReader } from './rowReader';
import { createLocaleLookup, createRoleLookup } from './vocabulary';

const DEFAULT_ROLE = newUserSchema.shape.role.parse(undefined);
const parseNameText = createLineParser(userSchema.shape.displayName);
const parseEmail = createTextParser(userSchema.shape.email, 'invalid_email');

const TOTAL_LABEL =
  /^((grand |sub-?)?totals?|total g[eé]n[eé]ral|المجموع|الإجمالي) ?:?$/i;

/** Only the name is required, so a footer row would otherwise become a user. */
function parseName(cell: Cell) {
  const text = formatCell(cell);
  return /\p{L}/u.test(text) && !TOTAL_LABEL.test(text)
    ? parseNameText(cell)
    : new Problem('not_a_name');
}

function readUsers(readers: RowReader[]) {
  const parseRole = createTermParser(createRoleLookup(), 'unknown_role');
  const parseLocale = createTermParser(
    createLocaleLookup(),
    'unknown_language',
  );
  return readers.map(reader => ({
    reader,
    displayName: reader.readField('name', parseName) ?? '',
    email: reader.readField('email', parseEmail),
    role: reader.readField('role', parseRole) ?? DEFAULT_ROLE,
    locale: reader.readField('language', parseLocale),
  }));
}

/** The e-mail address identifies a user. A row without one is identified by its name. */
export async function planUserImport(
  transaction: Executor,
  orgId: string,
  readers: RowReader[],
): Promise<ImportPlan> {
  const entries = readUsers(readers);
  const storedUsers = await findUserIdentities(transaction, orgId);
  const storedEmails = new Set(storedUsers.map(({ email }) => email));
  const knownNames = new Set(
    storedUsers.map(({ displayName }) => createIdentityKey(displayName)),
  );
  const takenEmails = await findTakenEmails(
    transaction,
    entries.flatMap(({ email }) => email ?? []),
  );
  const namesByEmail = new Map<string, string>();
  const newUsers: NewUser[] = [];

  const rows = entries.map(({ reader, ...user }) => {
    const { displayName, email, role, locale } = user;
    const nameKey = createIdentityKey(displayName);
    const isSkipped = email
      ? storedEmails.has(email) || namesByEmail.has(email)
      : knownNames.has(nameKey);
    if (email) {
      if (takenEmails.has(email) && !storedEmails.has(email)) {
        reader.reportProblem('email', new Problem('email_in_use'));
      } else if ((namesByEmail.get(email) ?? nameKey) !== nameKey) {
        reader.reportProblem('email', new Problem('duplicate_email'));
      }
      namesByEmail.set(email, nameKey);
    }
    if (!isSkipped) {
      knownNames.add(nameKey);
      newUsers.push(user);
    }
    return {
      row: reader.rowNumber,
      isSkipped,
      values: { name: displayName, email, role, language: locale },
    };
  });

  async function insertRows() {
    const users = (await assignMissingEmails(transaction, newUsers)).map(
      user => ({ ...user, searchText: createUserSearchText(user) }),
    );
    return translateViolations(
      insertUsers(transaction, orgId, users),
      EMAIL_CONSTRAINT_ERRORS,
    );
  }

  return { rows, insertRows };
}
