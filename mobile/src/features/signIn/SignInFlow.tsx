import { useState, type ReactElement } from 'react';
import { CodeScreen } from './CodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInFlow(): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });

  if (isCodeSent)
    return <CodeScreen email={email} onBack={() => setState({ email, isCodeSent: false })} />;
  return (
    <WelcomeScreen
      initialEmail={email}
      onCodeSent={(recipient) => setState({ email: recipient, isCodeSent: true })}
    />
  );
}
