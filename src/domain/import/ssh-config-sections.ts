import SSHConfig from 'ssh-config';
import { straightenQuotes } from '../quotes';
import { truncateText, type SourceValue } from './host-fields';
import { HostFileError } from './host-file-error';
import type { SkippedEntry } from './parsed-host';
import { CONNECTION_KEYWORDS, SSH_KEYWORDS } from './ssh-config-keywords';

const DETECTION_LINE_COUNT = 200;
const KEYWORD_PATTERN = /^([a-z\d]+)(?:[\s=]|$)/i;
/** Matches a quoted string, so that a `#` inside it is kept, or a comment. */
const COMMENT_PATTERN = /("[^"]*")|(?:^|\s)#.*/g;

const PARSED_KEYWORDS = new Set([
  ...CONNECTION_KEYWORDS,
  'host',
  'match',
  'identityfile',
  'canonicalizehostname',
  'canonicaldomains',
]);

export interface Directive extends SourceValue {
  /** Lower case. */
  keyword: string;
  words: string[];
}

export interface Section {
  /** The `Host` or `Match` line. */
  condition: Directive;
  directives: Directive[];
  /** It has an `Include` or an unrecognised line, so `directives` may be incomplete. */
  isUncertain: boolean;
}

/** True when most leading lines are directives. A CSV's header alone can look like one. */
export function isSshConfig(text: string): boolean {
  const lines = text.match(/^[^\S\n]*[^\s#].*/gm)?.slice(0, DETECTION_LINE_COUNT) ?? [];
  const directiveCount = lines.filter((line) => SSH_KEYWORDS.has(getKeyword(line.trim()))).length;
  return directiveCount > lines.length / 2;
}

export function parseSections(text: string): { sections: Section[]; skipped: SkippedEntry[] } {
  // Directives above the first Host line apply to every host.
  let section: Section = {
    condition: { keyword: 'host', words: ['*'], text: '*', lineNumber: 0 },
    directives: [],
    isUncertain: false,
  };
  const sections = [section];
  const skipped: SkippedEntry[] = [];

  text.split('\n').forEach((rawLine, lineIndex) => {
    const lineNumber = lineIndex + 1;
    const line = normalizeLine(rawLine);
    const keyword = getKeyword(line);
    if (PARSED_KEYWORDS.has(keyword)) {
      const directive = parseDirective(line, keyword, lineNumber);
      if (keyword === 'host' || keyword === 'match') {
        section = { condition: directive, directives: [], isUncertain: false };
        sections.push(section);
      } else {
        section.directives.push(directive);
      }
    } else if (keyword === 'include') {
      const reason =
        'Included files can’t be opened from here, so their hosts and settings are missing. Paste their contents in place of this line.';
      skipped.push({ lineNumber, name: truncateText(line), reason });
      section.isUncertain = true;
    } else if (line !== '' && !SSH_KEYWORDS.has(keyword)) {
      skipped.push({
        lineNumber,
        name: truncateText(line),
        reason: 'This isn’t an OpenSSH setting.',
      });
      // Above the first Host line, it is usually a title or a shell prompt.
      section.isUncertain ||= section !== sections[0];
    }
  });
  return { sections, skipped };
}

/** Removes the comment, and reverts the spaces and quotation marks that editors substitute. */
function normalizeLine(line: string): string {
  return straightenQuotes(line).replace(/\s/g, ' ').replace(COMMENT_PATTERN, '$1').trim();
}

function getKeyword(line: string): string {
  return KEYWORD_PATTERN.exec(line)?.[1]?.toLowerCase() ?? '';
}

/** ssh-config records no line numbers and keeps trailing comments, so it parses one line a call. */
function parseDirective(line: string, keyword: string, lineNumber: number): Directive {
  let value: string | string[] | undefined;
  try {
    const [node] = SSHConfig.parse(line);
    value = node && 'value' in node ? node.value : undefined;
  } catch {
    throw new HostFileError(`Line ${lineNumber} has an unclosed quotation mark or ends in “\\”.`);
  }
  if (!value) {
    throw new HostFileError(`Line ${lineNumber} has no value after “${line.split(/[ =]/)[0]}”.`);
  }
  // OpenSSH also accepts single quotes and an escaped backslash, which ssh-config leaves in place.
  const words = [value].flat().map((word) => word.replace(/^'(.*)'$/, '$1').replace(/\\\\/g, '\\'));
  return { keyword, words, text: words.join(' '), lineNumber };
}
