import type { FC, ReactNode } from 'react';

import { COMMON, FORMS } from '@Constants/strings/common';
import type { EditorControls } from '@Hooks/useEditor';
import type { GoalColor } from '@Types/entities';

import Button from '../basics/Button';
import StackScreen from '../layout/StackScreen';
import Confirmation from '../overlays/Confirmation';
import { useEnterToSave } from './useEnterToSave';

interface EditorScreenProps {
  title: string;
  color?: GoalColor;
  editor: EditorControls;
  /** A second button at the foot, such as Delete. */
  beside?: ReactNode;
  children: ReactNode;
}

const EditorScreen: FC<EditorScreenProps> = ({ editor, beside, children, ...screen }) => {
  useEnterToSave(editor.submit);
  return (
    <StackScreen
      {...screen}
      footer={
        <>
          {beside}
          <Button grow label={COMMON.save} onPress={editor.submit} isBusy={editor.isSaving} />
        </>
      }
    >
      {children}
      {editor.discardQuestion && (
        <Confirmation
          title={FORMS.discardTitle}
          body={FORMS.discardBody}
          confirmLabel={FORMS.discard}
          cancelLabel={FORMS.keepEditing}
          onConfirm={editor.discardQuestion.discard}
          onCancel={editor.discardQuestion.keepEditing}
        />
      )}
    </StackScreen>
  );
};

export default EditorScreen;
