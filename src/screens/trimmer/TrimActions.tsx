import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveProgress } from './SaveProgress';
import { SaveResultSheets } from './SaveResultSheets';
import { ButtonRow } from '../../components/ButtonRow';
import { type ClipOptions, isValidClip } from '../../domain/ringtone/clip';
import type { Track } from '../../domain/track';
import { useClipPreviewStore, useClipStore, useToastStore } from '../../hooks/useStores';
import type { SaveResult } from '../../store/ringtone/clipStore';

interface TrimActionsProps {
  track: Track;
  options: ClipOptions;
}

/** The Preview and Save buttons, and the progress and result of a save. */
export function TrimActions({ track, options }: TrimActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPreviewing = useClipPreviewStore((state) => state.sourceUri !== null);
  const previewRange = useClipPreviewStore((state) => state.previewRange);
  const stopPreview = useClipPreviewStore((state) => state.stopPreview);
  const saveProgress = useClipStore((state) => state.saveProgress);
  const saveClip = useClipStore((state) => state.saveClip);
  const showToast = useToastStore((state) => state.showToast);
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);

  async function handleSave(): Promise<void> {
    stopPreview();
    setSaveResult(null);
    const result = await saveClip(track, options);
    // A save continues after the user has left the screen.
    if (navigation.isFocused()) {
      setSaveResult(result);
    } else if (result.status === 'saved') {
      showToast({ type: 'success', message: t('ringtone.saved.title') });
    } else if (result.status === 'failed') {
      showToast({ type: 'error', message: t(`ringtone.errors.${result.cause}.message`) });
    }
  }

  return (
    <>
      {saveProgress === null ? (
        <ButtonRow
          isLarge
          left={{
            variant: 'secondary',
            icon: isPreviewing ? 'stop' : 'play',
            label: t(isPreviewing ? 'ringtone.stop' : 'ringtone.preview'),
            onPress: isPreviewing ? stopPreview : () => previewRange(track, options),
          }}
          right={{ label: t('common.save'), disabled: !isValidClip(options), onPress: handleSave }}
        />
      ) : (
        <SaveProgress fraction={saveProgress} />
      )}
      <SaveResultSheets
        result={saveResult}
        onRetry={handleSave}
        onClose={() => setSaveResult(null)}
      />
    </>
  );
}
