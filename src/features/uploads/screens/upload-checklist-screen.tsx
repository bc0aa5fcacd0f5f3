import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { DiscardChangesGuard } from '@/components/discard-changes-guard';
import { GradientBanner } from '@/components/gradient-banner';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { OfflineView, PermissionDeniedView } from '@/components/state-views';
import type { PickedFile } from '@/services/file-picker';
import { useServices } from '@/services/services-context';
import type { ScreenProps } from '@/utils/navigation-types';

import { ConversionDrawing } from '../components/conversion-drawing';
import { SelectedFiles } from '../components/selected-files';
import { UploadProgress } from '../components/upload-progress';
import { findSelectionProblem, MAX_PAGE_COUNT } from '../rules/limits';
import { useUpload } from '../use-upload';

const TITLE = 'Upload a checklist';

type Source = 'pdf' | 'photos' | 'camera';

export function UploadChecklistScreen({
  navigation,
}: ScreenProps<'UploadChecklist'>): ReactElement {
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  const { mutation: upload, progress, cancel } = useUpload();
  const [files, setFiles] = useState<readonly PickedFile[]>([]);
  const isUploadedRef = useRef(false);
  const picker = useMutation({
    async mutationFn(source: Source) {
      if (source === 'camera') return filePicker.takePhoto();
      if (source === 'photos')
        return filePicker.pickPhotos(Math.max(1, MAX_PAGE_COUNT - files.length));
      const file = await filePicker.pickDocument(['application/pdf']);
      return file ? [file] : [];
    },
    onSuccess(result) {
      upload.reset();
      if (result !== 'denied') setFiles((previous) => [...previous, ...result]);
    },
  });

  // A photo from the camera exists only here until it is uploaded.
  const discardGuard = (
    <DiscardChangesGuard hasChanges={files.length > 0} savedRef={isUploadedRef} />
  );

  if (picker.data === 'denied') {
    return (
      <Screen title={TITLE} onBack={picker.reset}>
        <PermissionDeniedView
          title="The camera is off for Runup"
          message="Allow it in Settings to photograph your checklist, or choose photos that you already have."
          alternative={{ label: 'Choose photos', onPress: () => picker.mutate('photos') }}
        />
        {discardGuard}
      </Screen>
    );
  }
  if (upload.isPending) {
    return (
      <Screen
        title={TITLE}
        contentClassName="justify-center"
        footer={<Button label="Cancel" variant="outline" tone="neutral" onPress={cancel} />}
      >
        <UploadProgress fraction={progress} />
      </Screen>
    );
  }
  if (!isOnline && files.length === 0) {
    return (
      <Screen title={TITLE}>
        <OfflineView message="Checklists are read on our server. The ones you have still work offline." />
      </Screen>
    );
  }

  const selectionProblem = findSelectionProblem(files);
  const problem = selectionProblem ?? (upload.error ? getErrorMessage(upload.error) : undefined);
  const footer = (
    <>
      {problem && <Notice tone="danger" message={problem} />}
      {!isOnline && !problem && <Notice tone="warning" message="Needs connection to upload." />}
      <Button
        label={upload.isError ? 'Retry' : 'Upload'}
        loading={picker.isPending}
        disabled={files.length === 0 || !isOnline || selectionProblem !== undefined}
        onPress={() =>
          upload.mutate(files, {
            onSuccess({ id }) {
              isUploadedRef.current = true;
              navigation.replace('UploadJob', { jobId: id });
            },
          })
        }
      />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      {files.length === 0 ? (
        <GradientBanner
          tone="teal"
          title="From paper to tabs"
          subtitle="Edit, practice and export your school’s checklist."
        >
          <ConversionDrawing />
        </GradientBanner>
      ) : (
        <SelectedFiles
          files={files}
          onRemove={(fileIndex) => {
            upload.reset();
            setFiles(files.filter((_, index) => index !== fileIndex));
          }}
        />
      )}
      {picker.isError && <Notice tone="danger" message="Could not open that. Try another file." />}
      <SectionLabel title={files.length === 0 ? 'Up to 40 pages and 20 MB' : 'Add more pages'} />
      <ListRow
        icon="page-facing-up"
        tone="primary"
        title="Choose a PDF"
        subtitle="The most accurate"
        onPress={() => picker.mutate('pdf')}
      />
      <ListRow
        icon="framed-picture"
        tone="violet"
        title="Choose photos"
        subtitle="Pick them in page order"
        onPress={() => picker.mutate('photos')}
      />
      <ListRow
        icon="camera"
        tone="streak"
        title="Take a photo"
        subtitle="Flat, well lit and without glare"
        onPress={() => picker.mutate('camera')}
      />
      {discardGuard}
    </Screen>
  );
}
