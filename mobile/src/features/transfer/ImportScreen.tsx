import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { LastImportCard } from './LastImportCard';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { ReadingStep } from './ReadingStep';
import { SourcesCard } from './SourcesCard';
import { useImportFile } from './useImportFile';
import { useImportWriter } from './useImportWriter';

export function ImportScreen(): ReactElement {
  const { state, fileName, answers, pickFile, setAnswers, closeFile } = useImportFile();
  const { lastImport, isWriting, saveImport, undoImport } = useImportWriter();

  switch (state.status) {
    case 'reading':
      return <ReadingStep fileName={fileName} fraction={state.fraction} onCancel={closeFile} />;
    case 'question':
      return (
        <QuestionStep
          question={state.question}
          onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
          onCancel={closeFile}
        />
      );
    case 'ready':
      return (
        <PreviewStep
          fileName={fileName}
          content={state}
          isSaving={isWriting}
          onSave={() => saveImport(fileName, state.records, closeFile)}
          onChangeAnswers={Object.keys(answers).length > 0 ? () => setAnswers({}) : undefined}
          onCancel={closeFile}
        />
      );
    default:
      return (
        <Screen title="Import" footer={<Button label="Choose a file" onPress={pickFile} />}>
          {state.status === 'refused' && <Banner tone="error" message={state.message} />}
          {lastImport && (
            <LastImportCard savedImport={lastImport} isUndoing={isWriting} onUndo={undoImport} />
          )}
          <SourcesCard />
        </Screen>
      );
  }
}
