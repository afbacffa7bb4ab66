import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { formatFileSize, shortenFileName } from '@/lib/files';
import type { PickedFile } from '@/services/types';

import { FileThumbnail } from './FileThumbnail';
import { useFilePicker } from './useFilePicker';

interface AttachmentFieldProps {
  label: string;
  /** The title of the button while no file is chosen. */
  prompt: string;
  mimeTypes?: string[];
  file: PickedFile | null;
  error?: string;
  onChange: (file: PickedFile | null) => void;
}

/** A form field for one photo or file. */
export function AttachmentField({
  label,
  prompt,
  mimeTypes,
  file,
  error,
  onChange,
}: AttachmentFieldProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const picker = useFilePicker({ mimeTypes, onPick: ([pickedFile]) => onChange(pickedFile) });
  return (
    <Field label={label} error={error}>
      {file ? (
        <Card className="pr-1">
          <ListRow
            leading={
              <FileThumbnail fileName={file.fileName} imageUri={file.dimensions && file.uri} />
            }
            title={shortenFileName(file.fileName)}
            subtitle={formatFileSize(file.sizeBytes)}
            control={
              <IconButton
                icon="close-circle"
                label="Remove file"
                variant="muted"
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <View
          className={clsx(
            'overflow-hidden rounded-card border border-dashed bg-surface',
            error ? 'border-error' : 'border-inputBorder',
          )}
        >
          <ListRow
            leading={<IconTile icon="attach" tone="info" />}
            title={prompt}
            subtitle="Up to 100 MB"
            trailing={picker.isBusy && <Spinner />}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={prompt}
          actions={Object.values(picker.actions)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {picker.permissionNotice}
    </Field>
  );
}
