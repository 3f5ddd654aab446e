import { PROFILE_ID, profiles, type UserProfile } from '@health/domain/profile/profile';
import type { ProfileAnswers } from '@health/domain/profile/profileForm';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';

export interface ProfileService {
  /** Records that the disclaimer was accepted just now. */
  create(answers: ProfileAnswers): Promise<void>;
  update(changes: Partial<UserProfile>): Promise<void>;
}

export function startProfile({ store, ports }: AccountContext): ProfileService {
  return {
    create: (answers) =>
      store.write((transaction) =>
        transaction.save(profiles, [
          {
            ...answers,
            id: PROFILE_ID,
            disclaimerAcceptedAt: ports.clock.now(),
            backgroundSync: false,
            backgroundGps: true,
          },
        ]),
      ),
    update: (changes) =>
      store.write(async (transaction) => {
        const profile = await getProfile(transaction);
        if (!profile) throw new Error('A profile cannot be changed before onboarding');
        transaction.save(profiles, [{ ...profile, ...changes }]);
      }),
  };
}
