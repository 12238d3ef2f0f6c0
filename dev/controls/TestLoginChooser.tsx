import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import type { FakeApple } from '@/dev/fakes/fakeApple';
import { buildTestCredential, TEST_LOGINS } from '@/dev/testLogins';

import { DevDialog } from './DevDialog';

/** Stands in for Apple's sign-in sheet. */
export function TestLoginChooser({ apple }: { apple: FakeApple }): ReactNode {
  const { request } = useStore(apple.state);
  if (!request) return null;

  const chooseLogin = (appleSub: string): void => request.resolve(buildTestCredential(appleSub));
  return (
    <DevDialog title="Test logins">
      {Object.values(TEST_LOGINS).map(({ appleSub, label }) => (
        <Button
          key={appleSub}
          variant="secondary"
          label={label}
          onPress={() => chooseLogin(appleSub)}
        />
      ))}
      <TextField
        label="Other test login"
        isLabelHidden
        placeholder="Any other id, then Return"
        autoCapitalize="none"
        onSubmitEditing={({ nativeEvent }) => chooseLogin(nativeEvent.text)}
      />
      <Button
        variant="dangerText"
        label="Simulate a failure"
        onPress={() => request.reject(new Error('Simulated Apple sign-in failure'))}
      />
      <Button variant="text" label="Cancel" onPress={() => request.resolve(null)} />
    </DevDialog>
  );
}
