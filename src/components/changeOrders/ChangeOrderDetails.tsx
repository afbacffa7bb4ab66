import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeOrder } from '@/api/types';
import { DocumentThumbnail } from '@/components/documents/DocumentThumbnail';
import { DownloadStatus } from '@/components/documents/DownloadStatus';
import { describeDocumentSize } from '@/components/documents/fileTypes';
import { LinkedText } from '@/components/messages/LinkedText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePeople } from '@/hooks/usePeople';
import { formatFullDateAndTime } from '@/lib/dates';
import { shortenFileName } from '@/lib/files';
import { isCreditAmount } from '@/lib/money';

import { AmountText } from './AmountText';
import { describeDecision, STATE_PILLS } from './changeOrderStates';

const STATE_ICONS: Record<ChangeOrder['state'], IconName> = {
  pending: 'hourglass-outline',
  approved: 'checkmark',
  rejected: 'close',
  withdrawn: 'arrow-undo',
};

export function ChangeOrderDetails({ changeOrder }: { changeOrder: ChangeOrder }): ReactNode {
  const { title, description, amount, currency, state, document, decidedAt, reason } = changeOrder;
  const getPerson = usePeople(changeOrder.projectId);
  const openDocument = useOpenDocument();
  return (
    <ScrollContent>
      <Card>
        <View className="gap-1 p-4">
          <View className="flex-row items-center justify-between">
            <Text variant="label" color="textSecondary">
              {isCreditAmount(amount) ? 'Credit' : 'Extra cost'}
            </Text>
            <Pill {...STATE_PILLS[state]} />
          </View>
          <AmountText variant="display" amount={amount} currency={currency} />
        </View>
        <View className="gap-1 border-t border-border p-4">
          <Text variant="heading" selectable>
            {title}
          </Text>
          {description !== '' && <LinkedText text={description} color="textSecondary" selectable />}
        </View>
      </Card>
      {document && (
        <RowGroup title="Attachment">
          <ListRow
            leading={<DocumentThumbnail document={document} />}
            title={shortenFileName(document.fileName)}
            subtitle={describeDocumentSize(document)}
            trailing={<DownloadStatus document={document} />}
            onPress={() => openDocument(document)}
          />
        </RowGroup>
      )}
      <RowGroup title="Record">
        <ListRow
          leading={<IconTile icon="receipt-outline" tone="info" size={40} shape="circle" />}
          title={`Posted by ${getPerson(changeOrder.createdBy).name}`}
          subtitle={formatFullDateAndTime(changeOrder.createdAt)}
        />
        <ListRow
          leading={
            <IconTile
              icon={STATE_ICONS[state]}
              tone={STATE_PILLS[state].tone}
              size={40}
              shape="circle"
            />
          }
          title={decidedAt ? describeDecision(changeOrder) : "Waiting for the client's answer"}
          subtitle={decidedAt && formatFullDateAndTime(decidedAt)}
        />
        {reason !== '' && <Text selectable className="p-3.5">{`“${reason}”`}</Text>}
      </RowGroup>
    </ScrollContent>
  );
}
