import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { FileAttributes } from '@/domain/file-entry';
import { getPartName } from '@/domain/file-name';
import { getBaseName } from '@/domain/file-path';
import { formatFullDate, joinDetails } from '@/domain/file-text';
import type { Prompt } from '@/sessions/prompt-queue';
import type {
  ConflictChoice,
  ConflictRequest,
  TransferAnswer,
} from '@/sessions/sftp/transfer-prompts';
import { useServices } from '@/state/app-context';
import { TILE_COLORS } from '@/theme/tokens';
import { describeContent } from '../browser/entry-text';
import { FileIcon } from '../browser/file-icon';
import { DOCUMENTS_TITLE } from '../browser/pane-transfers';
import { useHostName } from '../use-host-name';
import { TransferChoices, type TransferChoice } from './transfer-choices';

function isMerge({ source, existing }: ConflictRequest): boolean {
  return source.type === 'directory' && existing.type === 'directory';
}

function getExplanation(request: ConflictRequest): string | null {
  if (request.isPartFile) {
    return 'A download is written under this name until it is complete. Replace discards it.';
  }
  if (isMerge(request)) {
    return 'Merge adds to the existing folder, and asks before it replaces a file.';
  }
  return request.canReplace ? null : 'They are different kinds of item, so it can’t be replaced.';
}

function listChoices(request: ConflictRequest): TransferChoice<ConflictChoice>[] {
  const choices: TransferChoice<ConflictChoice>[] = [
    { choice: 'replace', title: isMerge(request) ? 'Merge' : 'Replace' },
    { choice: 'keepBoth', title: 'Keep both' },
    { choice: 'skip', title: 'Skip' },
  ];
  return choices.filter(({ choice }) => choice !== 'replace' || request.canReplace);
}

export function ConflictSheet({
  request,
  respond,
}: Omit<Prompt<ConflictRequest, TransferAnswer<ConflictChoice>>, 'id'>): ReactElement {
  const { appInfo, fileSystem } = useServices();
  const { name, source, existing, destinationDirectory } = request;
  const hostName = useHostName(request.sessionId);
  const deviceName = `this ${appInfo.deviceNoun}`;
  const isUpload = request.direction === 'up';
  const localDirectoryName =
    destinationDirectory === fileSystem.documentsDirectory
      ? DOCUMENTS_TITLE
      : getBaseName(destinationDirectory);
  const existingName = request.isPartFile ? getPartName(name) : name;
  const explanation = getExplanation(request);

  return (
    <Sheet
      title={`${existingName} already exists`}
      subtitle={
        isUpload
          ? `In ${destinationDirectory} on ${hostName}`
          : `In ${localDirectoryName} on ${deviceName}`
      }
      leading={<IconTile icon={Files} color={TILE_COLORS.amber} size={48} />}
      onClose={() => respond(null)}
    >
      <Card>
        <VersionRow title="Existing" name={existingName} version={existing} other={source} />
        <VersionRow
          title={`From ${isUpload ? deviceName : hostName}`}
          name={name}
          version={source}
          other={existing}
        />
      </Card>
      {explanation !== null && (
        <Text variant="footnote" tone="muted" className="-mt-2 px-1">
          {explanation}
        </Text>
      )}
      <TransferChoices
        choices={listChoices(request)}
        hasMore={request.hasMore}
        onAnswer={respond}
      />
    </Sheet>
  );
}

interface VersionRowProps {
  title: string;
  name: string;
  version: FileAttributes;
  other: FileAttributes;
}

function VersionRow({ title, name, version, other }: VersionRowProps): ReactElement {
  const { modifiedAt } = version;
  // SFTP reports whole seconds.
  const isNewer =
    modifiedAt !== null && other.modifiedAt !== null && modifiedAt - other.modifiedAt >= 1000;
  return (
    <Row
      title={title}
      subtitle={joinDetails(
        describeContent(version),
        modifiedAt !== null && formatFullDate(modifiedAt),
      )}
      leading={<FileIcon name={name} type={version.type} />}
      trailing={isNewer && <Badge title="Newer" />}
    />
  );
}
