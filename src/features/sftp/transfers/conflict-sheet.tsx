import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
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
import { DOCUMENTS_TITLE } from '../browser/directory-title';
import { describeContent } from '../browser/entry-text';
import { FileIcon } from '../browser/file-icon';
import { useHostName } from '../use-host-name';
import { TransferQuestionSheet, type TransferChoice } from './transfer-question-sheet';

function isMerge({ source, existing }: ConflictRequest): boolean {
  return source.type === 'directory' && existing.type === 'directory';
}

function isNewerThan({ modifiedAt }: FileAttributes, other: FileAttributes): boolean {
  // SFTP reports whole seconds.
  return modifiedAt !== null && other.modifiedAt !== null && modifiedAt - other.modifiedAt >= 1000;
}

function getExplanation(request: ConflictRequest): string | null {
  if (request.isPartFile) {
    return 'It may be left from an unfinished download. Replace discards it and starts again.';
  }
  if (isMerge(request)) {
    return 'Merge adds to the existing folder, and asks before it replaces a file.';
  }
  return request.canReplace ? null : 'It can’t be replaced by a different kind of item.';
}

function listChoices(request: ConflictRequest): TransferChoice<ConflictChoice>[] {
  const choices: TransferChoice<ConflictChoice>[] = [
    { choice: 'replace', title: isMerge(request) ? 'Merge' : 'Replace', variant: 'primary' },
    {
      choice: 'keepBoth',
      title: 'Keep both',
      variant: request.canReplace ? 'secondary' : 'primary',
    },
    { choice: 'skip', title: 'Skip', variant: 'secondary' },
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
  // The date of a directory or of a partial download says nothing about which content is newer.
  const areVersions = source.type === 'file' && existing.type === 'file' && !request.isPartFile;
  const explanation = getExplanation(request);

  return (
    <TransferQuestionSheet
      title={`${existingName} already exists`}
      subtitle={
        isUpload
          ? `In ${destinationDirectory} on ${hostName}`
          : `In ${localDirectoryName} on ${deviceName}`
      }
      icon={Files}
      choices={listChoices(request)}
      hasMore={request.hasMore}
      onAnswer={respond}
    >
      <Card>
        <VersionRow
          title="Existing"
          name={existingName}
          version={existing}
          isNewer={areVersions && isNewerThan(existing, source)}
        />
        <VersionRow
          title={`From ${isUpload ? deviceName : hostName}`}
          name={name}
          version={source}
          isNewer={areVersions && isNewerThan(source, existing)}
        />
      </Card>
      {explanation !== null && (
        <Text variant="footnote" tone="muted" className="-mt-1 px-1">
          {explanation}
        </Text>
      )}
    </TransferQuestionSheet>
  );
}

interface VersionRowProps {
  title: string;
  name: string;
  version: FileAttributes;
  isNewer: boolean;
}

function VersionRow({ title, name, version, isNewer }: VersionRowProps): ReactElement {
  const { modifiedAt } = version;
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
