import { DISCLAIMER } from '@weektide/core/disclaimer';
import Constants from 'expo-constants';
import { Fragment, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { Logo } from '@/design/components/Logo';
import { Screen } from '@/design/components/Screen';
import { TextLink } from '@/design/components/TextLink';
import { useServices } from '@/services/services';
import { LegalLinks } from '../common/LegalLinks';
import { CREDITS, FORMULAS, type AboutEntry } from './aboutEntries';

function EntriesCard({ title, entries }: { title: string; entries: AboutEntry[] }): ReactElement {
  const { reportError } = useServices();
  return (
    <Card>
      <CardHeader title={title} />
      {entries.map(({ name, text, source }) => (
        <Fragment key={name}>
          <Divider />
          <View style={styles.entry}>
            <AppText variant="bodyStrong">{name}</AppText>
            <Caption>{text}</Caption>
            {source && (
              <TextLink
                label={source.label}
                onPress={() => void Linking.openURL(source.url).catch(reportError)}
              />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About">
      <Card>
        <ListRow
          leading={<Logo size={44} color="primary" />}
          title="Weektide"
          subtitle={version && `Version ${version}`}
        />
        <Banner message={DISCLAIMER} />
        <LegalLinks />
      </Card>
      <EntriesCard title="How estimates are made" entries={FORMULAS} />
      <EntriesCard title="Credits" entries={CREDITS} />
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { alignItems: 'flex-start', gap: 2 } });
