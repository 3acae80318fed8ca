import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PresetList } from './PresetList';
import type { UserPreset } from '../../domain/sound/presets';
import type { OutputProfile } from '../../domain/sound/profile';
import { useEqualizerStore } from '../../hooks/useStores';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { NameSheet } from '../sheet/NameSheet';
import { Sheet } from '../sheet/Sheet';

type PickerStep = 'list' | 'rename' | 'delete';

interface PresetPickerProps {
  isOpen: boolean;
  profile: OutputProfile;
  /** A null `presetId` is the profile's custom values. */
  onSelect(presetId: string | null): void;
  onClose(): void;
}

/** The preset sheet. Its rename and delete sheets replace it, and return to it when they close. */
export function PresetPicker({ isOpen, profile, onSelect, onClose }: PresetPickerProps): ReactNode {
  const { t } = useTranslation();
  const renamePreset = useEqualizerStore((state) => state.renamePreset);
  const deletePreset = useEqualizerStore((state) => state.deletePreset);
  const [step, setStep] = useState<PickerStep>('list');
  const [editedPreset, setEditedPreset] = useState<UserPreset | null>(null);

  function editPreset(preset: UserPreset, nextStep: PickerStep): void {
    setEditedPreset(preset);
    setStep(nextStep);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && step === 'list'}
        title={t('equalizer.presets.title')}
        onClose={onClose}
      >
        <PresetList
          profile={profile}
          onSelect={(presetId) => {
            onSelect(presetId);
            onClose();
          }}
          onRename={(preset) => editPreset(preset, 'rename')}
          onDelete={(preset) => editPreset(preset, 'delete')}
        />
      </Sheet>
      {editedPreset && (
        <>
          <NameSheet
            isOpen={step === 'rename'}
            title={t('equalizer.presets.renameTitle')}
            initialName={editedPreset.name}
            onSubmit={(name) => renamePreset(editedPreset, name)}
            onClose={() => setStep('list')}
          />
          <ConfirmSheet
            isOpen={step === 'delete'}
            tone="danger"
            icon="trash-outline"
            title={t('equalizer.presets.deleteTitle', { name: editedPreset.name })}
            message={t('equalizer.presets.deleteMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={() => {
              deletePreset(editedPreset);
              setStep('list');
            }}
            onCancel={() => setStep('list')}
          />
        </>
      )}
    </>
  );
}
