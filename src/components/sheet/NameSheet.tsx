import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { SheetSection } from './SheetSection';
import { SheetTextField } from './SheetTextField';
import { MAX_NAME_LENGTH, type NameError } from '../../domain/name';
import { ButtonRow } from '../ButtonRow';

interface NameSheetProps {
  isOpen: boolean;
  title: string;
  initialName?: string;
  /** Returns the error to show, or null to close the sheet. */
  onSubmit(name: string): NameError | null;
  onClose(): void;
}

interface NameFormProps extends Pick<NameSheetProps, 'onSubmit' | 'onClose'> {
  defaultName: string;
  onEdit(name: string): void;
}

function NameForm({ defaultName, onEdit, onSubmit, onClose }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  // The input's state is local because props reach a portal one render late, which moves the cursor.
  const [name, setName] = useState(defaultName);
  const [error, setError] = useState<NameError | null>(null);

  function handleChangeText(text: string): void {
    setName(text);
    setError(null);
    onEdit(text);
  }

  function handleSubmit(): void {
    const submitError = onSubmit(name);
    if (submitError) setError(submitError);
    else onClose();
  }

  return (
    <SheetSection>
      <SheetTextField
        label={t('common.name.label')}
        errorMessage={error && t(`common.name.${error}`, { max: MAX_NAME_LENGTH })}
        value={name}
        autoFocus
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <ButtonRow
        isLarge
        left={{ label: t('common.cancel'), variant: 'secondary', onPress: onClose }}
        right={{ label: t('common.save'), onPress: handleSubmit }}
      />
    </SheetSection>
  );
}

/** Asks for a playlist or preset name. Typed text survives a dismissal; Cancel discards it. */
export function NameSheet({
  isOpen,
  title,
  initialName = '',
  onSubmit,
  onClose,
}: NameSheetProps): ReactNode {
  const [draft, setDraft] = useState<{ initialName: string; name: string } | null>(null);

  function discardDraft(): void {
    setDraft(null);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <NameForm
        defaultName={draft?.initialName === initialName ? draft.name : initialName}
        onEdit={(name) => setDraft({ initialName, name })}
        onSubmit={onSubmit}
        onClose={discardDraft}
      />
    </Sheet>
  );
}
