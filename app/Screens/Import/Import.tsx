import type { FC } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Notice from '@Components/basics/Notice';
import Paragraphs from '@Components/basics/Paragraphs';
import ProgressBar from '@Components/basics/ProgressBar';
import StackScreen from '@Components/layout/StackScreen';
import { COMMON, SCREEN_NAMES } from '@Constants/strings/common';
import { IMPORT } from '@Constants/strings/importTasks';
import { CHOOSE_FILE } from '@Constants/strings/transfer';

import DateQuestion from './Components/DateQuestion';
import PreviewList from './Components/PreviewList';
import { useImport } from './hooks/useImport';

const Import: FC = () => {
  const { notice, question, preview, progress, undo, choose, apply } = useImport();
  const isBusy = Boolean(progress);
  const canImport = Boolean(preview?.goals.length);

  const status = progress ? (
    <ProgressBar {...progress} />
  ) : (
    notice && (
      <Notice {...notice}>
        {undo && <Button kind="link" icon="arrow-undo" label={COMMON.undo} onPress={undo} />}
      </Notice>
    )
  );

  return (
    <StackScreen
      title={SCREEN_NAMES.import}
      holdsList={Boolean(preview)}
      footer={
        <>
          <Button
            grow
            kind={canImport || question ? 'plain' : 'filled'}
            label={CHOOSE_FILE}
            disabled={isBusy}
            onPress={choose}
          />
          {preview && canImport && (
            <Button grow label={IMPORT.import} disabled={isBusy} onPress={() => apply(preview)} />
          )}
        </>
      }
    >
      {preview ? <PreviewList preview={preview} status={status} /> : status}
      {question && <DateQuestion question={question} onAnswer={question.answer} />}
      {!preview && !question && (
        <>
          <Paragraphs paragraphs={IMPORT.sources} />
          <AppText variant="caption" quiet>
            {IMPORT.promise}
          </AppText>
        </>
      )}
    </StackScreen>
  );
};

export default Import;
