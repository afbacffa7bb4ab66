import { type ReactNode, useState } from 'react';
import { z } from 'zod/v3';

import { LIMITS } from '@/api/limits';
import { buildOptionalTextRule } from '@/api/validation';
import { DarkScreen } from '@/components/documents/DarkScreen';
import { PickedFilePreview } from '@/components/documents/PickedFilePreview';
import { ThumbnailButton } from '@/components/documents/ThumbnailButton';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import { formatCount } from '@/lib/text';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics';
import type { PickedFile } from '@/services/types';
import { updateDraft } from '@/store/drafts';

const schema = z.object({ caption: buildOptionalTextRule(LIMITS.UploadDocumentRequest.body) });

export function AttachmentPreviewScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  const { projectId, kind } = route.params;
  const { stores, sync } = useSession();
  const project = useProject();
  const [files, setFiles] = useState(route.params.files);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedFile = files[selectedIndex] ?? files.at(-1);

  function removeFile(file: PickedFile | undefined): void {
    setFiles((currentFiles) => currentFiles.filter((other) => other !== file));
  }

  async function enqueueFiles(caption: string): Promise<void> {
    for (const file of files) {
      // The caption goes on the last file, where the chat shows it under the whole batch.
      const isLast = file === files.at(-1);
      await sync.outbox.enqueuePost(
        projectId,
        { type: 'upload', kind, body: isLast ? caption : '' },
        file,
      );
      // If a later file fails, a second try must not queue this one again.
      if (!isLast) removeFile(file);
    }
    // Only a text can quote, so a started reply would otherwise land on the next, unrelated one.
    updateDraft(stores.drafts, projectId, { replyToId: undefined });
    playHaptic('send');
    navigation.popTo('Chat', { projectId });
  }

  const form = useSubmittableForm({
    schema,
    defaultValues: { caption: '' },
    onSubmit: ({ caption }) => enqueueFiles(caption),
  });

  return (
    <DarkScreen>
      <ScreenHeader
        dismissal="close"
        title={formatCount(files.length, kind)}
        subtitle={`To ${project.name}`}
        action={
          files.length > 1 && (
            <IconButton
              icon="trash-outline"
              label="Remove this photo"
              onPress={() => removeFile(selectedFile)}
            />
          )
        }
      />
      {selectedFile && <PickedFilePreview file={selectedFile} />}
      <ScreenFooter>
        {files.length > 1 && (
          <ChipRow>
            {files.map((file, index) => (
              <ThumbnailButton
                key={file.uri}
                uri={file.uri}
                label={`Photo ${index + 1}`}
                isSelected={file === selectedFile}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </ChipRow>
        )}
        <ErrorNotice message={form.formError} />
        <FormTextField
          control={form.control}
          name="caption"
          placeholder="Add a caption"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
          action={<Button label="Send" isBusy={form.isSubmitting} onPress={form.submitForm} />}
        />
      </ScreenFooter>
      {/* A photo from the camera is saved nowhere else. */}
      <DiscardGuard hasUnsavedInput={kind === 'photo' || form.formState.isDirty} />
    </DarkScreen>
  );
}
