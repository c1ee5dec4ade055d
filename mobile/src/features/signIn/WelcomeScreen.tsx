import { useMutation } from '@tanstack/react-query';
import { emailSchema } from '@weektide/core/api/account';
import { DISCLAIMER } from '@weektide/core/disclaimer';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { HeroScreen } from '@/design/components/HeroScreen';
import { ListRow } from '@/design/components/ListRow';
import { Logo } from '@/design/components/Logo';
import { TextField } from '@/design/components/TextField';
import { spacing } from '@/design/tokens';
import { useSessionManager } from '@/services/session/sessionContext';
import { LegalLinks } from '../common/LegalLinks';
import { getSignInErrorMessage } from './signInErrorMessage';

function WelcomeHero(): ReactElement {
  return (
    <View style={styles.hero}>
      <Logo size={80} color="onHero" />
      <AppText role="heading" variant="figure" color="onHero" maxFontSizeMultiplier={1.3}>
        Weektide
      </AppText>
      <AppText color="onHero" align="center">
        Your GLP-1 doses, meals, water, weight and side effects, each logged in a tap.
      </AppText>
    </View>
  );
}

interface WelcomeScreenProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function WelcomeScreen({ initialEmail, onCodeSent }: WelcomeScreenProps): ReactElement {
  const { requestCode } = useSessionManager();
  const [emailText, setEmailText] = useState(initialEmail);
  const [error, setError] = useState<string>();
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, email) => onCodeSent(email),
    onError: (requestError) => setError(getSignInErrorMessage(requestError)),
  });

  function sendCode(): void {
    const { data: email } = emailSchema.safeParse(emailText);
    setError(email ? undefined : 'Enter an email address, like name@example.com.');
    if (email && !codeRequest.isPending) codeRequest.mutate(email);
  }

  return (
    <HeroScreen
      hero={<WelcomeHero />}
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={sendCode} />}
    >
      <Card>
        <CardHeader
          title="Sign in or create an account"
          subtitle="We'll email you a code. There is no password."
        />
        <TextField
          label="Email"
          value={emailText}
          error={error}
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={setEmailText}
          onSubmitEditing={sendCode}
        />
        <Banner message={DISCLAIMER} />
        <LegalLinks />
      </Card>
      <Card>
        <ListRow
          icon={Bell}
          title="Know when a dose is due"
          subtitle="With reminders and your supply"
        />
        <ListRow
          icon={ChartLine}
          title="See your progress"
          subtitle="Your weight trend at each dose"
        />
        <ListRow
          icon={FileText}
          title="Be ready for appointments"
          subtitle="One report for your prescriber"
        />
      </Card>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl, paddingTop: 2 * spacing.xl },
});
