import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Decision, DecisionDialog } from '@/components/changeOrders/DecisionDialog';
import { PendingDecisionBanner } from '@/components/changeOrders/PendingDecisionBanner';
import { type ChatActions, ChatActionsContext } from '@/components/chat/chatActions';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { Conversation } from '@/components/chat/Conversation';
import { FailedItemsBanner } from '@/components/chat/FailedItemsBanner';
import { MessageMenu } from '@/components/chat/MessageMenu';
import { OutboxItemMenu } from '@/components/chat/OutboxItemMenu';
import { Composer } from '@/components/composer/Composer';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useChatPosition } from '@/hooks/useChatPosition';
import { usePermissions } from '@/hooks/usePermissions';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics';
import type { ChatEntry } from '@/store/chatRows';
import { updateDraft } from '@/store/drafts';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactNode {
  const { projectId, anchorSequence } = route.params;
  const { stores } = useSession();
  const { canPost } = usePermissions();
  const { bottom } = useSafeAreaInsets();
  const position = useChatPosition(anchorSequence);
  const { setScrollTarget } = position;
  const inputRef = useRef<TextInput>(null);
  const [menuEntry, setMenuEntry] = useState<ChatEntry | null>(null);
  const [decision, setDecision] = useState<Decision | null>(null);
  const closeMenu = (): void => setMenuEntry(null);

  const actions = useMemo<ChatActions>(
    () => ({
      openMenu: (entry) => {
        if (entry.type === 'message' && entry.message.deleted) return;
        playHaptic('longPress');
        setMenuEntry(entry);
      },
      confirmDecision: setDecision,
      startReply: (replyToId) => {
        updateDraft(stores.drafts, projectId, { replyToId });
        // Android's back button hides the keyboard but leaves the input focused.
        if (inputRef.current?.isFocused()) KeyboardController.setFocusTo('current');
        else inputRef.current?.focus();
      },
      showMessage: (sequence) => setScrollTarget({ type: 'message', sequence }),
    }),
    [projectId, stores, setScrollTarget],
  );

  // The parameter is a one-time request, so that "Show in chat" works again for the same message.
  useEffect(() => {
    if (anchorSequence === undefined) return;
    actions.showMessage(anchorSequence);
    navigation.setParams({ anchorSequence: undefined });
  }, [actions, anchorSequence, navigation]);

  return (
    <Screen>
      <ChatActionsContext value={actions}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          <ChatHeader />
          <OfflineBanner
            text={canPost ? "Offline. Messages will send when you're back." : undefined}
          />
          <FailedItemsBanner />
          <PendingDecisionBanner />
          <Conversation position={position} />
          <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
            {canPost ? (
              <Composer inputRef={inputRef} />
            ) : (
              <View className="p-3">
                <Notice tone="neutral" icon="archive">
                  This project is archived. You can read everything, but not post.
                </Notice>
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
        {menuEntry?.type === 'message' && (
          <MessageMenu message={menuEntry.message} onClose={closeMenu} />
        )}
        {menuEntry?.type === 'outboxItem' && (
          <OutboxItemMenu item={menuEntry.item} onClose={closeMenu} />
        )}
        {decision && <DecisionDialog {...decision} onClose={() => setDecision(null)} />}
      </ChatActionsContext>
    </Screen>
  );
}
