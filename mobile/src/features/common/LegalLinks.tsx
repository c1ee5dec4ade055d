import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Row } from '@/design/components/Row';
import { TextLink } from '@/design/components/TextLink';
import { spacing } from '@/design/tokens';
import { useServices } from '@/services/services';

export function LegalLinks(): ReactElement {
  const { serverUrl, reportError } = useServices();

  function openPage(path: string): void {
    Linking.openURL(serverUrl + path).catch(reportError);
  }

  return (
    <Row style={styles.links}>
      <TextLink label="Terms" onPress={() => openPage('/terms')} />
      <TextLink label="Privacy" onPress={() => openPage('/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', gap: spacing.xl } });
