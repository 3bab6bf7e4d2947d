import type { AnswerChanges, FormField } from '@airfield/domain/forms/schemas';
import type { MediaFile } from '@airfield/domain/media/schemas';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ModalScreen } from '../../../ui/ModalScreen.tsx';
import { ScrollContent } from '../../../ui/ScrollContent.tsx';
import { AnswerField } from '../AnswerField.tsx';
import { AnswerFilesContext } from '../answerFiles.ts';
import { SectionCards } from '../SectionCards.tsx';

function PreviewField({ field }: { field: FormField }): ReactElement {
  const [answer, setAnswer] = useState<AnswerChanges[string]>(null);
  const [files, setFiles] = useState<MediaFile[]>([]);
  return (
    <AnswerFilesContext value={files}>
      <Column padding="lg">
        <AnswerField
          field={field}
          answer={answer}
          onChange={(newAnswer, pickedFiles = []) => {
            setAnswer(newAnswer);
            setFiles([...files, ...pickedFiles]);
          }}
        />
      </Column>
    </AnswerFilesContext>
  );
}

/** Opens `fields` as a working form whose answers are not saved. */
export function PreviewButton({ fields }: { fields: FormField[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Preview" icon={Eye} variant="muted" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalScreen title="Preview" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Banner icon={Eye} message="Try it out. Nothing here is saved." />
            <SectionCards fields={fields} renderRow={(field) => <PreviewField field={field} />} />
          </ScrollContent>
        </ModalScreen>
      )}
    </>
  );
}
