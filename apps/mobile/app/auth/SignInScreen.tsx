import { health } from '@fam/domain/api/operations';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { AuthPage } from '@/components/people/AuthPage';
import { DemoRoles } from '@/components/people/DemoRoles';
import { call } from '@/lib/api/call';
import { useSessionStore } from '@/lib/session';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ServerStep } from './ServerStep';

type Step = 'start' | 'server' | 'email' | 'code';

export function SignInScreen() {
  const { serverUrl, user: expiredUser } = useSessionStore();
  const [step, setStep] = useState<Step>(serverUrl ? 'start' : 'server');
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const server = useQuery({
    queryKey: ['health', serverUrl],
    queryFn: () => call(health, {}),
    enabled: serverUrl !== '',
  });

  if (step === 'server') return <ServerStep onDone={() => setStep('start')} />;
  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;

  const changeServer = Platform.OS !== 'web' && (
    <Button
      label={`Server: ${serverUrl.replace('https://', '')}`}
      icon="server-outline"
      variant="plain"
      small
      onPress={() => setStep('server')}
    />
  );

  if (step === 'start' && server.data?.demo) {
    return (
      <AuthPage
        title="Try the demo"
        subtitle="Choose a role in the sample company. Changes last until the demo stops."
      >
        <DemoRoles />
        <Button label="Sign in by e-mail" variant="plain" small onPress={() => setStep('email')} />
        {changeServer}
      </AuthPage>
    );
  }

  return (
    <AuthPage
      title="Sign in"
      subtitle="We send a six-digit code to your e-mail. If you are new, the same code starts your account."
    >
      {expiredUser && (
        <Notice message="Your session has ended. Sign in again with the same e-mail, and any unsent changes are kept." />
      )}
      <EmailStep
        email={email}
        unreachable={server.isError}
        onRetry={() => void server.refetch()}
        onSent={(address) => {
          setEmail(address);
          setStep('code');
        }}
      />
      {changeServer}
    </AuthPage>
  );
}
