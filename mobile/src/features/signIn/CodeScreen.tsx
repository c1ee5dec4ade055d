import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALID_MINUTES } from '@weektide/core/api/account';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useSessionManager } from '@/services/session/sessionContext';
import { useAndroidBack } from '../common/useAndroidBack';
import { getSignInErrorMessage } from './signInErrorMessage';

export function CodeScreen({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { requestCode, signIn } = useSessionManager();
  const setToast = useSetToast();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  useAndroidBack(onBack);

  const errorHandlers = {
    onMutate: () => setError(undefined),
    onError: (requestError: Error) => setError(getSignInErrorMessage(requestError)),
  };
  const verification = useMutation({
    ...errorHandlers,
    mutationFn: (digits: string) => signIn(email, digits),
  });
  const resend = useMutation({
    ...errorHandlers,
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      setCode('');
      setToast({ message: 'We sent a new code' });
    },
  });

  function submitCode(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH) setError(`Enter all ${SIGN_IN_CODE_LENGTH} digits.`);
    else if (!verification.isPending) verification.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <Screen
      title="Check your email"
      onExit={onBack}
      footer={
        <Button
          label="Sign in"
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <ListRow
          icon={Mail}
          title={email}
          subtitle={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code. It works for ${SIGN_IN_CODE_VALID_MINUTES} minutes.`}
        />
        <TextField
          label="Code"
          value={code}
          error={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={changeCode}
        />
      </Card>
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
