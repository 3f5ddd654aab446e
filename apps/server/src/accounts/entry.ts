import { textField } from '@health/domain/entities/fields';
import { emailField, MAX_PHONE_NAME_LENGTH, normalEmail } from '@health/sync/auth/credentialFields';
import { MAX_FORMER_TOKENS } from '@health/sync/auth/keyring';
import { array, type InferType, object, string } from 'yup';
import type { Dependencies } from '../dependencies';
import { addressOf } from '../http/address';
import { type Attempt, countAttempt } from './attempts';
import { knownPhoneOf } from './sessions';
import { uidOfEmail } from './users';

export const UNNAMED_PHONE = 'Unnamed phone';

export const claimBody = object({
  email: emailField,
  formerTokens: array(textField(128).required()).max(MAX_FORMER_TOKENS).meta({
    description:
      'Tokens that this phone held before. One for this account gives it its own limit on attempts.',
  }),
});

export const entryBody = claimBody.shape({
  phoneName: textField(MAX_PHONE_NAME_LENGTH).matches(/^[^\0]*$/),
});

export const sessionReply = object({ uid: string().required(), token: string().required() });

/** Counts an attempt on the account that the caller names, whether or not it exists. */
export async function beginAttempt(
  dependencies: Dependencies,
  action: Attempt['action'],
  request: { ip: string; body: InferType<typeof claimBody> },
): Promise<{ uid: string; email: string; takeBack: () => Promise<void> }> {
  const { query } = dependencies.database;
  const email = normalEmail(request.body.email);
  const uid = await uidOfEmail(query, email);
  const knownPhone = await knownPhoneOf(query, uid, request.body.formerTokens);
  const takeBack = await countAttempt(dependencies, {
    action,
    email,
    knownPhone,
    address: addressOf(request),
  });
  return { uid, email, takeBack };
}
