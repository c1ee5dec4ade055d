import type { Report } from '@weektide/core/report/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Row } from '@/design/components/Row';
import { useShareReport } from './useShareReport';

export function ShareButtons({ report }: { report: Report }): ReactElement {
  const { pendingFormat, shareReport } = useShareReport(report);
  return (
    <Row>
      <Button
        label="Share text"
        variant="outline"
        isLoading={pendingFormat === 'text'}
        onPress={() => shareReport('text')}
        style={styles.button}
      />
      <Button
        label="Share PDF"
        isLoading={pendingFormat === 'pdf'}
        onPress={() => shareReport('pdf')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
