import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invite } from '@/api/types';
import { ROLE_PHRASES } from '@/components/people/roles';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/lib/dates';
import { INVITE_CODE_LENGTH } from '@/lib/invites';

function CodeCells({ code }: { code: string | undefined }): ReactNode {
  const characters = Array.from(code ?? '•'.repeat(INVITE_CODE_LENGTH));
  return (
    <View
      accessible
      role="img"
      aria-label={code ? `Invite code ${characters.join(' ')}` : 'No code yet'}
      className="flex-row gap-1.5"
    >
      {characters.map((character, index) => (
        <View
          key={index}
          className="min-h-14 flex-1 items-center justify-center rounded-field bg-surfaceMuted"
        >
          <Text variant="title" color={code ? 'text' : 'inputBorder'} maxFontSizeMultiplier={1.5}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ShareButtons({ invite }: { invite: Invite }): ReactNode {
  const { sharing } = useServices();
  const { name } = useProject();
  const copyText = useCopyText();
  const shareLink = useAction(() =>
    sharing.shareText(`Join ${name} on Chalkline: ${invite.url}\nInvite code: ${invite.code}`),
  );
  return (
    <ButtonRow>
      <Button
        label="Copy"
        icon="copy-outline"
        variant="secondary"
        size="compact"
        onPress={() => copyText(invite.code)}
      />
      <Button
        label="Share link"
        icon="share-outline"
        variant="tonal"
        size="compact"
        onPress={shareLink.run}
      />
    </ButtonRow>
  );
}

interface ShareCodeCardProps {
  /** The pending share code of the chosen role, if there is one. */
  invite: Invite | undefined;
  onCreate: () => Promise<unknown>;
}

export function ShareCodeCard({ invite, onCreate }: ShareCodeCardProps): ReactNode {
  const creation = useAction(onCreate);
  return (
    <Card className="gap-3 p-4">
      <CodeCells code={invite?.code} />
      <Text variant="secondary" color="textSecondary" className="text-center">
        {invite
          ? `Anyone with it joins as ${ROLE_PHRASES[invite.role]} until ${formatDate(invite.expiresAt)}.`
          : 'One code and link for any number of people.'}
      </Text>
      {invite ? (
        <ShareButtons invite={invite} />
      ) : (
        <Button
          label="Create share link"
          icon="link"
          variant="tonal"
          size="compact"
          isBusy={creation.isPending}
          onPress={creation.run}
        />
      )}
    </Card>
  );
}
