import { type ReactNode, type RefObject, useState } from 'react';
import {
  type TextInput as NativeTextInput,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';

import { useFilePicker } from '@/components/documents/useFilePicker';
import { UnsentQuote } from '@/components/messages/Quote';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MAX_MESSAGE_LENGTH, useComposer } from '@/hooks/useComposer';
import { usePermissions } from '@/hooks/usePermissions';
import { useProjectId } from '@/hooks/useProject';
import { TEXT_VARIANTS } from '@/theme/tokens';

import { AttachMenu } from './AttachMenu';
import { ComposerHint } from './ComposerHint';
import { QuickReplies } from './QuickReplies';

const MAX_LINE_COUNT = 6;
const INPUT_VERTICAL_PADDING = 3;
const MAX_PHOTO_COUNT = 10;

export function Composer({ inputRef }: { inputRef: RefObject<NativeTextInput | null> }): ReactNode {
  const navigation = useAppNavigation();
  const projectId = useProjectId();
  const { canPostAsTeam } = usePermissions();
  const { fontScale } = useWindowDimensions();
  const { text, characterCount, replyToId, setText, cancelReply, sendText } = useComposer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const picker = useFilePicker({
    maxPhotoCount: MAX_PHOTO_COUNT,
    onPick: (files, kind) => navigation.navigate('AttachmentPreview', { projectId, kind, files }),
  });

  return (
    <View className="gap-2 px-4 py-2">
      {canPostAsTeam && isFocused && text === '' && <QuickReplies onSend={sendText} />}
      {replyToId && (
        <View className="-mr-2 flex-row items-center gap-1">
          <View className="flex-1">
            <UnsentQuote messageId={replyToId} />
          </View>
          <IconButton icon="close" label="Cancel reply" variant="muted" onPress={cancelReply} />
        </View>
      )}
      <View className="-mx-1.5 flex-row items-end gap-2">
        <IconButton icon="add" label="Attach" variant="tonal" onPress={() => setIsMenuOpen(true)} />
        <Pressable
          accessible={false}
          onPress={() => inputRef.current?.focus()}
          className="flex-1 rounded-[22px] bg-surfaceMuted py-2"
        >
          <TextInput
            ref={inputRef}
            aria-label="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="px-4"
            style={{
              paddingVertical: INPUT_VERTICAL_PADDING,
              maxHeight:
                TEXT_VARIANTS.body.lineHeight * fontScale * MAX_LINE_COUNT +
                2 * INPUT_VERTICAL_PADDING,
            }}
          />
        </Pressable>
        {characterCount > 0 ? (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="filled"
            isDisabled={characterCount > MAX_MESSAGE_LENGTH}
            onPress={() => sendText(text)}
          />
        ) : (
          <View>
            <IconButton
              icon="camera-outline"
              label="Take photo"
              variant="muted"
              isBusy={picker.isBusy}
              onPress={picker.actions.camera.onPress}
            />
            <DoubleTapGuard />
          </View>
        )}
      </View>
      <ComposerHint characterCount={characterCount} />
      {isMenuOpen && (
        <AttachMenu
          pickerActions={Object.values(picker.actions)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {picker.permissionNotice}
    </View>
  );
}
