import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { useAppNavigation } from '../shell/navigation';

/** An old notification can lead to a goal that has since gone. */
export function GoalGone({ loaded }: { loaded: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      {loaded ? (
        <EmptyState
          icon="flag-off-outline"
          title="This is no longer available"
          message="The goal may have been archived or deleted, or may no longer suit your profile."
        >
          <DietActivityNotice />
          <Button label="See your goals" onPress={() => navigation.popTo('Goals')} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
